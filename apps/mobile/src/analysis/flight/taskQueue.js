/**
 * A queue of small tasks, of which each frame runs a few: one long call in the frame processor would
 * drop frames from the recording. A task may add further tasks.
 */

/** In thousandths of the time that Hermes takes to read one 720p frame, as is the budget. */
const TASK_COSTS = {
  plan: 0,
  scene: 25,
  blobs: 40,
  hypothesis: 5,
  exposure: 12,
  streak: 6,
  outlineSearch: 31,
  outlineFit: 20,

  track: 20,
};
const FRAME_BUDGET = 62;

/** @param {keyof typeof TASK_COSTS} type */
export function addTask(tasks, type, run) {
  'worklet';

  tasks.push({ cost: TASK_COSTS[type], run });
}

export function runTasks(tasks) {
  'worklet';

  let budget = FRAME_BUDGET;
  while (tasks.length > 0 && tasks[0].cost <= budget) {
    const task = tasks.shift();
    budget -= task.cost;
    task.run();
  }
}
