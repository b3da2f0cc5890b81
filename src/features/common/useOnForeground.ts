import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time that the app returns to the foreground. */
export function useOnForeground(listener: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
