import { useTranslation } from 'react-i18next';

import type { DetourPlan } from '@core/editing/planDetour';
import type { Stop } from '@core/models';
import { useReportFailure } from '@features/common/useReportFailure';
import { getPlaceName } from '@i18n/names';
import { removeDetour, saveDetour } from '@state/detourActions';
import type { SaveResult } from '@state/saveResult';
import { useSnackbarStore, useStores } from '@state/stores';

/** Adds and removes stops together with their spurs, and reports the result in a snackbar. */
export function useDetourActions() {
  const { t } = useTranslation();
  const { openRoute } = useStores();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const reportFailure = useReportFailure();

  async function addDetourStop(plan: DetourPlan): Promise<SaveResult> {
    const result = await saveDetour(openRoute, plan, getPlaceName(plan.place));
    const { stops } = openRoute.getState();
    const stop = stops.find(({ detourSpan }) => detourSpan?.startIndex === plan.span.startIndex);
    if (result.status === 'saved' && stop) {
      showSnackbar(t('place.detour.added', { name: stop.name }), {
        label: t('common.undo'),
        onPress: () => void removeDetourStop(stop),
      });
    }
    return result;
  }

  async function removeDetourStop({ id, name }: Stop): Promise<SaveResult> {
    const result = await removeDetour(openRoute, id);
    if (result.status === 'saved') showSnackbar(t('place.removeDetour.removed', { name }));
    else reportFailure(t('common.errors.saveFailed'));
    return result;
  }

  return { addDetourStop, removeDetourStop };
}
