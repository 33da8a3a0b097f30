import { createScheduler } from './scheduler';

it('runs a task once, in its quantum, with its offset', () => {
  const scheduler = createScheduler(1);
  const runs = [];
  let quantumIndex = 0;
  scheduler.schedule(2.25, (delaySeconds) => runs.push([quantumIndex, delaySeconds]));
  for (; quantumIndex < 5; quantumIndex++) scheduler.advance();
  expect(runs).toEqual([[2, 0.25]]);
});

it('runs a task that another schedules within the same quantum', () => {
  const scheduler = createScheduler(1);
  const task = jest.fn();
  scheduler.schedule(0.25, (delaySeconds) => scheduler.schedule(delaySeconds + 0.5, task));
  scheduler.advance();
  expect(task).toHaveBeenCalledWith(0.75);
});
