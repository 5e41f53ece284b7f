/** The phone's text-to-speech engine. */

import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';

const VOICE_LANGUAGES = { en: 'en-US', ko: 'ko-KR' };
// The library defaults to 0.5 on both platforms, which is half speed on Android.
const NORMAL_RATES = { ios: 0.5, android: 1 };
// An engine that is interrupted or has no voice may send no final event.
const UTTERANCE_TIMEOUT_MS = 15_000;

const utterancesById = new Map();

function finishUtterance({ id }) {
  const utterance = utterancesById.get(id);
  if (utterance) {
    utterancesById.delete(id);
    clearTimeout(utterance.timerId);
    utterance.resolve();
  }
}

function waitForUtterance(id) {
  return new Promise(resolve => {
    const timerId = setTimeout(() => finishUtterance({ id }), UTTERANCE_TIMEOUT_MS);
    utterancesById.set(id, { id, timerId, resolve });
  });
}

Speech.onFinish(finishUtterance);
Speech.onStopped(finishUtterance);
Speech.onError(finishUtterance);

// Android rejects every call when it has no engine. The app then continues without speech.
const ignoreEngineError = () => {};

export default {
  /** Queues `text`, and resolves when it has been spoken or stopped, or has failed. */
  speakText(text, language) {
    const options = { language: VOICE_LANGUAGES[language], rate: NORMAL_RATES[Platform.OS] };
    return Speech.speak(text, options).then(waitForUtterance, ignoreEngineError);
  },

  stopSpeaking() {
    // The engine discards queued utterances without an event.
    utterancesById.forEach(finishUtterance);
    return Speech.stop().catch(ignoreEngineError);
  },
};
