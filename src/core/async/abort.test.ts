import { AbortError, runWithChildController, waitForDelay } from './abort';

it('ends a delay when its signal aborts', async () => {
  const controller = new AbortController();
  const delay = waitForDelay(3_600_000, controller.signal);

  controller.abort();

  await expect(delay).rejects.toBeInstanceOf(AbortError);
});

it('aborts a child controller with its parent', async () => {
  const parent = new AbortController();

  const isChildAborted = await runWithChildController(parent.signal, async (child) => {
    parent.abort();
    return child.signal.aborted;
  });

  expect(isChildAborted).toBe(true);
});

it('starts no task under a parent that has already aborted', async () => {
  const parent = new AbortController();
  const task = jest.fn();
  parent.abort();

  await expect(runWithChildController(parent.signal, task)).rejects.toBeInstanceOf(AbortError);
  expect(task).not.toHaveBeenCalled();
});
