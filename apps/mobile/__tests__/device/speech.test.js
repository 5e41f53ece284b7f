import mockPhone from '../../test/native/mockPhone';
import speech from '../../src/device/speech';
import { UTTERANCE_DURATION_MS } from '../../test/native/speech';

jest.useFakeTimers();

/** Queues the texts, and returns the list to which each is added when its promise resolves. */
async function speakTexts(texts) {
  const finishedTexts = [];
  texts.forEach(text => speech.speakText(text, 'en').then(() => finishedTexts.push(text)));
  await jest.advanceTimersByTimeAsync(0);
  return finishedTexts;
}

describe('speakText', () => {
  it.each(['ios', 'android'])('speaks at normal speed on %s', async platform => {
    const { utterances } = await mockPhone({ platform });

    await speakTexts(['Ready']);

    expect(utterances).toMatchObject([{ text: 'Ready', speedFactor: 1 }]);
  });

  it('resolves when its own utterance ends', async () => {
    await mockPhone();
    const finishedTexts = await speakTexts(['Holed', 'Ready']);

    await jest.advanceTimersByTimeAsync(UTTERANCE_DURATION_MS);

    expect(finishedTexts).toEqual(['Holed']);
  });

  it('resolves for every queued utterance when speech is stopped', async () => {
    await mockPhone();
    const finishedTexts = await speakTexts(['Holed', 'Ready']);

    speech.stopSpeaking();
    await jest.advanceTimersByTimeAsync(0);

    expect(finishedTexts).toEqual(['Holed', 'Ready']);
  });

  it('resolves on a phone without a speech engine', async () => {
    await mockPhone({ platform: 'android', hasSpeechEngine: false });

    expect(await speakTexts(['Ready'])).toEqual(['Ready']);
  });
});
