import { waitForDelay } from './abort';
import { createTaskQueue } from './taskQueue';

it('starts a task after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const actualOrder: string[] = [];

  void enqueueTask(() => waitForDelay(0).then(() => actualOrder.push('first')));
  await enqueueTask(async () => actualOrder.push('second'));

  expect(actualOrder).toEqual(['first', 'second']);
});

it('continues after a rejected task', async () => {
  const enqueueTask = createTaskQueue();

  await expect(enqueueTask(() => Promise.reject(new Error('first')))).rejects.toThrow('first');

  await expect(enqueueTask(async () => 'second')).resolves.toBe('second');
});
