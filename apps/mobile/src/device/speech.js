/** The phone's text-to-speech engine. */

import Speech from '@mhpdev/react-native-speech';

const VOICE_LANGUAGES = { en: 'en-US', ko: 'ko-KR' };

// An engine that is interrupted or has no voice may send no final event.
const UTTERANCE_TIMEOUT_MS = 15_000;

export default {
  /** Queues `text`, and resolves when it has been spoken or stopped, or has failed. */
  speakText: (text, language) =>
    new Promise(resolve => {
      const utteranceId = Speech.speak(text, { language: VOICE_LANGUAGES[language] });
      const cleanupFunctions = [];
      const finishUtterance = () => {
        cleanupFunctions.splice(0).forEach(runCleanup => runCleanup());
        resolve();
      };

      const timer = setTimeout(finishUtterance, UTTERANCE_TIMEOUT_MS);
      cleanupFunctions.push(() => clearTimeout(timer));
      utteranceId.catch(finishUtterance);

      [Speech.onFinish, Speech.onStopped, Speech.onError].forEach(addListener => {
        const subscription = addListener(event => {
          utteranceId.then(id => id === event.id && finishUtterance(), finishUtterance);
        });
        cleanupFunctions.push(() => subscription.remove());
      });
    }),

  /** Android rejects when it has no engine; nothing is being spoken then. */
  stopSpeaking: () => Speech.stop().catch(() => {}),
};
