export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('The operation was aborted by its signal');
  }
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/** A rejection handler for work whose cancellation needs no response. */
export function ignoreAbortError(error: unknown): void {
  if (!(error instanceof AbortError)) throw error;
}

/** Resolves after `delayMs`. Rejects with an AbortError as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = () => {
      clearTimeout(timer);
      reject(new AbortError());
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    signal?.addEventListener('abort', handleAbort);
  });
}

/** Runs `task` with a new controller that also aborts when `parentSignal` does. */
export async function runWithChildController<Result>(
  parentSignal: AbortSignal | undefined,
  task: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  const abortChild = () => controller.abort();
  parentSignal?.addEventListener('abort', abortChild);
  try {
    return await task(controller);
  } finally {
    parentSignal?.removeEventListener('abort', abortChild);
  }
}
