/** Starts the server and Metro. With --lan, both accept connections from the local network. */

const { parseArgs } = require('util');
const concurrently = require('concurrently');

const SERVER_PORT = 8000;
const METRO_PORT = 8081;

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const host = options.lan ? '0.0.0.0' : '127.0.0.1';

console.log(`
  App preview  http://127.0.0.1:${METRO_PORT}/dev/
  Server       http://127.0.0.1:${SERVER_PORT}/health

  Sign-in codes are printed here unless EMAIL_URL is set. Ctrl-C stops both.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `poetry -C apps/server run python manage.py runserver ${host}:${SERVER_PORT}`,
      env: { PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'metro',
      command: `npm start --silent -w apps/mobile -- --host ${host} --port ${METRO_PORT}`,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['green', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});
