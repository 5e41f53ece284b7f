import createRetryingWorker from '../../../src/services/sync/retryingWorker';
import { advanceTime } from '../../../test/sync/fakeClock';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function startFailingWorker() {
  const runTimesS = [];
  const controller = new AbortController();
  const worker = createRetryingWorker({
    signal: controller.signal,
    canRun: () => true,
    async runTask() {
      runTimesS.push(Date.now() / 1000);
      throw new Error('Task failed');
    },
  });
  worker.requestRun();
  return { worker, controller, runTimesS };
}

it.each([
  [0, [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]],
  [1, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]],
])('doubles the delay up to a cap, with a jitter of %d', async (jitter, expectedDelaysS) => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const { runTimesS } = startFailingWorker();
  await advanceTime(1_200_000);
  randomSpy.mockRestore();

  expect(runTimesS.slice(1, 11).map((timeS, index) => timeS - runTimesS[index])).toEqual(
    expectedDelaysS,
  );
});

it('ends the delay for runNow, but not for requestRun', async () => {
  const { worker, runTimesS } = startFailingWorker();
  await advanceTime(100);
  worker.requestRun();
  await advanceTime(100);
  worker.runNow();

  expect(runTimesS).toEqual([0, 0.2]);
});

it('leaves no timer once it is stopped', async () => {
  const { controller } = startFailingWorker();
  await advanceTime(100);
  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
