/** A mock of @mhpdev/react-native-speech. It speaks one utterance at a time. */

import { randomUUID } from 'crypto';
import { EventEmitter } from 'events';
import { Platform } from 'react-native';
import { phoneState } from './phoneState';

export const UTTERANCE_DURATION_MS = 1000;

const DEFAULT_RATE = 0.5;
const events = new EventEmitter();
let timerId;

const listQueue = () => phoneState.utterances.filter(({ status }) => status === 'queued');

function speakNextUtterance() {
  const [utterance] = listQueue();
  if (utterance) {
    timerId = setTimeout(() => {
      utterance.status = 'spoken';
      events.emit('finish', { id: utterance.id });
      speakNextUtterance();
    }, UTTERANCE_DURATION_MS);
  }
}

function requireEngine() {
  if (!phoneState.hasSpeechEngine) {
    throw new Error('Failed to initialize TTS engine');
  }
}

export default {
  onFinish: listener => events.on('finish', listener),
  onStopped: listener => events.on('stopped', listener),
  onError: listener => events.on('error', listener),

  async speak(text, { language, rate = DEFAULT_RATE }) {
    requireEngine();
    const id = randomUUID();
    const speedFactor = Platform.OS === 'ios' ? rate / DEFAULT_RATE : rate;
    phoneState.utterances.push({ id, text, language, speedFactor, status: 'queued' });
    if (listQueue().length === 1) {
      speakNextUtterance();
    }
    return id;
  },

  /** Only the utterance that is being spoken gets an event. */
  async stop() {
    requireEngine();
    clearTimeout(timerId);
    const queue = listQueue();
    queue.forEach(utterance => Object.assign(utterance, { status: 'stopped' }));
    if (queue.length > 0) {
      events.emit('stopped', { id: queue[0].id });
    }
  },
};
