import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@core/models';

const CODES_WITH_MESSAGE = [
  'rateLimited',
  'noPathNearby',
  'outsideCoverage',
  'notConnected',
  'timeout',
] as const;

function getMessageKey(error: unknown) {
  if (!(error instanceof ApiError)) return 'unexpected';
  const { failure } = error;
  if (failure.kind !== 'response') return failure.kind;
  return CODES_WITH_MESSAGE.find((code) => code === failure.code) ?? 'server';
}

/** Returns a function from any thrown value to the text that the user sees. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`common.errors.${getMessageKey(error)}`), [t]);
}
