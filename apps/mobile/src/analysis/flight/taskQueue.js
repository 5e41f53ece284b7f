/**
 * A queue of small tasks, of which each frame runs a few: one long call in the frame processor
 * would drop frames from the recording. A task may add further tasks.
 */

/** In thousandths of the time that Hermes takes to read one 720p frame, as is the budget. */
const TASK_COSTS = {
  frameCopy: 26,
  returnCheck: 14,
  plan: 2,
  scene: 30,
  blobs: 30,
  hypothesis: 6,
  longHypothesis: 13,
  exposure: 16,
  streak: 14,
  outlineSearch: 43,
  outlineFit: 20,
  track: 27,
  result: 36,
  radiusCheck: 44,
};
// Every task must fit beside a `frameCopy`, or a deferred analysis would never finish.
const FRAME_BUDGET = 70;

/**
 * @param {keyof typeof TASK_COSTS} type
 * @param {() => boolean} [isReady] The queue waits at this task while it returns false.
 */
export function addTask(tasks, type, run, isReady) {
  'worklet';

  tasks.push({ cost: TASK_COSTS[type], run, isReady });
}

/** `finishedTypes` lists the work that this frame has already done outside the queue. */
export function runTasks(tasks, finishedTypes) {
  'worklet';

  let budget = finishedTypes.reduce((rest, type) => rest - TASK_COSTS[type], FRAME_BUDGET);
  while (tasks.length > 0 && tasks[0].cost <= budget && (tasks[0].isReady?.() ?? true)) {
    const task = tasks.shift();
    budget -= task.cost;
    task.run();
  }
}
