import fc from 'fast-check';
import { INITIAL_CAPTURE_STATE, reduceCapture } from '../../../src/domain/capture/captureMachine';
import { isTracking, listVoiceCues } from '../../../src/domain/capture/captureSelectors';
import { buildPutt } from '../../../test/builders';
import {
  buildMeasuredEvent,
  buildStatusEvent,
  PUTT_FAILED_EVENT,
  toEvent,
} from '../../../test/trackerEvents';

const MEASURED = buildMeasuredEvent();
const STORED = { type: 'puttStored', putt: buildPutt() };
const FAILURE_STORED = { type: 'puttStored', putt: buildPutt({ status: 'failed' }) };

const TO_ARMED = ['startPressed', 'armed'];
const TO_SAVING = [...TO_ARMED, 'impact', 'trackEnded', MEASURED];
const TO_RESULT = [...TO_SAVING, STORED];

const runEvents = events => events.map(toEvent).reduce(reduceCapture, INITIAL_CAPTURE_STATE);
const buildStatusAt = seconds => buildStatusEvent({ timestampMs: 1000 * seconds });

function getStateName(events) {
  const { status, reason } = runEvents(events);
  return reason ? `${status}.${reason}` : status;
}

describe('reduceCapture', () => {
  it('takes a putt through every state', () => {
    const statuses = TO_RESULT.map((_, index) => runEvents(TO_RESULT.slice(0, index + 1)).status);

    expect(statuses).toEqual(['idle', 'armed', 'recording', 'analysing', 'analysing', 'result']);
  });

  it.each([
    ['ignores a stroke in Setup', ['armed', 'impact', MEASURED], 'idle.setup'],
    ['waits again when the ball is lifted', [...TO_ARMED, 'impact', 'ballLost'], 'idle.waiting'],
    ['re-arms after a practice stroke', [...TO_ARMED, 'impact', 'trackEnded', 'armed'], 'armed'],
    [
      'shows a failed putt',
      ['startPressed', PUTT_FAILED_EVENT, FAILURE_STORED],
      'error.puttFailed',
    ],
    ['keeps the result during the countdown', [...TO_RESULT, 'armed'], 'result'],
    ['keeps the result until there is a ball', [...TO_RESULT, 'countdownEnded'], 'result'],
    ['re-arms when the ball comes last', [...TO_RESULT, 'countdownEnded', 'armed'], 'armed'],
    ['re-arms when the countdown ends last', [...TO_RESULT, 'armed', 'countdownEnded'], 'armed'],
    ['skips the countdown on Next putt', [...TO_RESULT, 'armed', 'nextPuttPressed'], 'armed'],
    ['measures a stroke made during the countdown', [...TO_RESULT, 'armed', 'impact'], 'recording'],
    ['pauses under a shown putt', [...TO_RESULT, 'pausePressed'], 'idle.paused'],
    ['ignores a putt after Pause', [...TO_ARMED, 'pausePressed', MEASURED], 'idle.paused'],
    [
      'looks for the ball anew on Resume',
      [...TO_ARMED, 'pausePressed', 'resumeRequested'],
      'idle.waiting',
    ],
    [
      'drops a stroke that a call interrupts',
      [...TO_ARMED, 'impact', 'suspended', MEASURED],
      'idle.waiting',
    ],
    ['re-arms after a call', [...TO_ARMED, 'suspended', 'unsuspended', 'armed'], 'armed'],
    ['returns to Setup when the phone moves', [...TO_ARMED, 'phoneMoved'], 'idle.setup'],
    [
      'keeps the result when the phone is picked up',
      [...TO_RESULT, 'phoneMoved', 'armed', 'countdownEnded'],
      'result',
    ],
    [
      'asks for the line after that result',
      [...TO_RESULT, 'phoneMoved', 'nextPuttPressed'],
      'idle.setup',
    ],
    ['arms once the line is confirmed', [...TO_ARMED, 'phoneMoved', ...TO_ARMED], 'armed'],
    ['reports a camera error', [...TO_ARMED, 'cameraFailed'], 'error.cameraFailed'],
    [
      'shows a putt that was measured before a camera error',
      [...TO_SAVING, 'cameraFailed', STORED],
      'result',
    ],
    [
      'returns to Setup with a new camera',
      [...TO_ARMED, 'cameraFailed', 'cameraRestarted'],
      'idle.setup',
    ],
    [
      'waits for a ball for under three minutes',
      ['startPressed', buildStatusAt(10), buildStatusAt(189)],
      'idle.waiting',
    ],
    [
      'pauses after three minutes without a ball',
      [...TO_RESULT, buildStatusAt(10), buildStatusAt(190)],
      'idle.timedOut',
    ],
    [
      'never pauses over a resting ball',
      [...TO_ARMED, buildStatusAt(0), buildStatusAt(999)],
      'armed',
    ],
    [
      'does not count time in the background',
      ['startPressed', buildStatusAt(0), 'suspended', 'unsuspended', buildStatusAt(999)],
      'idle.waiting',
    ],
  ])('%s', (_, events, expectedStateName) => {
    expect(getStateName(events)).toBe(expectedStateName);
  });

  it('keeps a measurement, whatever happens, until it is stored or discarded', () => {
    const otherEvent = fc.constantFrom(
      ...['armed', 'impact', 'trackEnded', 'ballLost', 'phoneMoved', 'cameraFailed'],
      ...['suspended', 'unsuspended', 'pausePressed', 'nextPuttPressed', 'setupOpened'],
      ...['saveFailed', 'saveRetried', PUTT_FAILED_EVENT, buildStatusAt(0), buildStatusAt(999)],
    );

    fc.assert(
      fc.property(fc.array(otherEvent), events => {
        expect(runEvents([...TO_SAVING, ...events]).outcome).toBe(MEASURED);
      }),
      { seed: 1 },
    );
  });

  it('stops tracking while a failed save awaits the user', () => {
    expect(isTracking(runEvents([...TO_SAVING, 'saveFailed']))).toBe(false);
  });

  it('returns the same state for a routine status event, so that nothing renders', () => {
    const state = runEvents(TO_ARMED);

    expect(reduceCapture(state, buildStatusAt(1))).toBe(state);
  });
});

describe('listVoiceCues', () => {
  it.each([
    ['two putts', [...TO_RESULT, 'countdownEnded', 'armed'], ['ready', 'result', 'ready']],
    ['a practice stroke', [...TO_ARMED, 'impact', 'armed'], ['ready']],
    [
      'a ball touched under the result',
      [...TO_RESULT, 'armed', 'impact', 'armed'],
      ['ready', 'result', 'ready'],
    ],
    ['a failed putt', ['startPressed', PUTT_FAILED_EVENT, FAILURE_STORED], ['puttFailed']],
    ['a moved phone', [...TO_ARMED, 'phoneMoved', 'phoneMoved'], ['ready', 'phoneMoved']],
    ['a phone moved in Setup', ['phoneMoved'], []],
    ['a reopened result', [...TO_ARMED, { ...STORED, type: 'puttOpened' }], ['ready']],
  ])('announces %s', (_, events, expectedCues) => {
    const cues = events.flatMap((event, index) =>
      listVoiceCues(runEvents(events.slice(0, index)), runEvents(events.slice(0, index + 1))),
    );

    expect(cues).toEqual(expectedCues);
  });
});
