import { useTranslation } from 'react-i18next';

import type { Place, Projection, Stop } from '@core/models';
import { useReportFailure } from '@features/common/useReportFailure';
import { getPlaceName } from '@i18n/names';
import { useSnackbarStore, useStores } from '@state/stores';
import { playHaptic } from '@ui/haptics';

/** Each action shows a snackbar with Undo, or with the failure. None rejects. */
export interface StopActions {
  addStop(place: Place, projection: Projection): Promise<void>;
  removeStop(stop: Stop): Promise<void>;
}

export function useStopActions(): StopActions {
  const { t } = useTranslation();
  const { openRoute } = useStores();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const reportFailure = useReportFailure();
  const { addStop, removeStop, restoreStop } = openRoute.getState();

  const showFailure = () => reportFailure(t('common.errors.saveFailed'));

  function offerUndo(message: string, undo: () => Promise<void>) {
    showSnackbar(message, { label: t('common.undo'), onPress: () => undo().catch(showFailure) });
  }

  function confirmAddition({ id, name }: Stop) {
    const number = openRoute.getState().stops.findIndex((stop) => stop.id === id) + 1;
    playHaptic('success');
    offerUndo(t('stops.added', { name, number }), () => removeStop(id));
  }

  function confirmRemoval({ id, name }: Stop) {
    offerUndo(t('stops.removed', { name }), () => restoreStop(id));
  }

  return {
    addStop: (place, projection) =>
      addStop({ place, projection, name: getPlaceName(place) }).then(confirmAddition, showFailure),
    removeStop: (stop) => removeStop(stop.id).then(() => confirmRemoval(stop), showFailure),
  };
}
