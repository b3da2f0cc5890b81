import { useEffect, useState } from 'react';

type AsyncState<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; error: unknown };

/** Calls `loadValue`, which must be memoised, on mount and on each `retry`. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadValue().then(
      (value) => setState({ status: 'ready', value }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [isLoading, loadValue]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
