import { addTask, runTasks } from '../../../src/analysis/flight/taskQueue';

describe('task queue', () => {
  it('leaves the tasks beyond the budget for the next frame', () => {
    const tasks = [];
    const run = jest.fn();
    ['outlineSearch', 'outlineFit', 'outlineSearch'].forEach(type => addTask(tasks, type, run));
    runTasks(tasks, []);
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('always has time to scan a frame that was just copied and checked', () => {
    const tasks = [];
    const run = jest.fn();
    ['blobs', 'blobs'].forEach(type => addTask(tasks, type, run));
    runTasks(tasks, ['frameCopy', 'returnCheck']);
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('waits at a task that is not ready', () => {
    const tasks = [];
    const run = jest.fn();
    addTask(tasks, 'plan', run, () => false);
    addTask(tasks, 'plan', run);
    runTasks(tasks, []);
    expect(run).not.toHaveBeenCalled();
  });
});
