import { FORMATTERS, type Formatters } from '@i18n/formatters';
import { useAccountStore } from '@state/stores';

/** Returns the formatters of the user's units setting. */
export function useFormatters(): Formatters {
  return FORMATTERS[useAccountStore((state) => state.appState.units)];
}
