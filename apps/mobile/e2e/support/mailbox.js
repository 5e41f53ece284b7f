import { once } from 'events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP listener on a free loopback port, which keeps the messages it receives. */
export default async function startMailbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finishMessage) {
      simpleParser(stream).then(message => {
        messages.push(message);
        finishMessage();
      }, finishMessage);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    /** Returns the code in the latest message to `email`. */
    getCode: email => messages.findLast(({ to }) => to.text === email).text.match(/\b\d{6}\b/)[0],
    stopMailbox: () =>
      new Promise(resolve => {
        smtpServer.close(resolve);
      }),
  };
}
