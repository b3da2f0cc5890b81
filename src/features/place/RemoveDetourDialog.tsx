import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canRemoveSpur } from '@core/editing/spur';
import { measureSpan } from '@core/geometry';
import type { Stop } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { useStopActions } from '@features/stops/useStopActions';
import { useOpenRouteStore } from '@state/stores';
import { ConfirmDialog } from '@ui/components';

import { preventLineBreaks } from './preventLineBreaks';
import { useDetourActions } from './useDetourActions';

interface RemoveDetourDialogProps {
  /** A stop with a `detourSpan`. Null hides the dialog. */
  stop: Stop | null;
  onClose: () => void;
  onRemoved?: () => void;
}

/** Removes a detour stop, and offers to remove its spur too. */
export function RemoveDetourDialog({ stop, onClose, onRemoved }: RemoveDetourDialogProps) {
  const { t } = useTranslation();
  const { formatShortDistance } = useFormatters();
  const { removeStop } = useStopActions();
  const { removeDetourStop } = useDetourActions();
  const spurLengthM = useRemovableSpurLengthM(stop);
  const [isRemoving, setIsRemoving] = useState(false);

  async function runRemoval(remove: (stop: Stop) => unknown) {
    if (!stop) return;
    setIsRemoving(true);
    await remove(stop);
    setIsRemoving(false);
    onClose();
    onRemoved?.();
  }

  const name = stop?.name ?? '';
  const choices =
    spurLengthM === null
      ? {
          title: t('place.removeDetour.fixedTitle'),
          message: t('place.removeDetour.fixedMessage', { name }),
          confirmLabel: t('place.removeStop'),
          onConfirm: () => runRemoval(removeStop),
        }
      : {
          title: t('place.removeDetour.title'),
          message: t('place.removeDetour.message', {
            name,
            distance: preventLineBreaks(formatShortDistance(spurLengthM)),
          }),
          confirmLabel: t('place.removeDetour.confirm'),
          onConfirm: () => runRemoval(removeDetourStop),
          secondaryAction: {
            label: t('place.removeDetour.keepDetour'),
            onPress: () => runRemoval(removeStop),
          },
        };

  return (
    <ConfirmDialog {...choices} visible={stop !== null} loading={isRemoving} onCancel={onClose} />
  );
}

/** Returns null when the stop's spur has to stay. */
function useRemovableSpurLengthM(stop: Stop | null): number | null {
  return useOpenRouteStore(({ polyline, stops }) => {
    const span = stop?.detourSpan;
    if (!polyline || !span || !canRemoveSpur(polyline, span, stops)) return null;
    const { startM, endM } = measureSpan(polyline, span);
    return endM - startM;
  });
}
