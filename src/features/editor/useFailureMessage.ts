import { ApiError } from '@core/models';
import { useErrorMessage } from '@features/common/useErrorMessage';
import { useNetworkStore } from '@state/stores';

/** Returns the text for `failure`. "You're offline" is withdrawn once the device is online again. */
export function useFailureMessage(failure: { error: unknown } | null): string | null {
  const getErrorMessage = useErrorMessage();
  const isOnline = useNetworkStore((state) => state.isOnline);
  if (!failure) return null;

  const { error } = failure;
  const isOutdated = isOnline && error instanceof ApiError && error.failure.kind === 'offline';
  return isOutdated ? null : getErrorMessage(error);
}
