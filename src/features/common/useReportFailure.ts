import { useSnackbarStore } from '@state/stores';
import { playHaptic } from '@ui/haptics';

/** Returns a function that shows `message` in a snackbar, with the error haptic. */
export function useReportFailure(): (message: string) => void {
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  return (message) => {
    playHaptic('error');
    showSnackbar(message);
  };
}
