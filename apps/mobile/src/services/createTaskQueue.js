/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export default function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(runTask) {
    const task = lastTask.then(runTask);
    lastTask = task.catch(() => {});
    return task;
  };
}
