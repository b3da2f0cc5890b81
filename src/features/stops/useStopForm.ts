import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Stop } from '@core/models';
import { useSubmission } from '@features/common/useSubmission';
import { useOpenRouteStore } from '@state/stores';

interface StopFormValues extends Pick<Stop, 'name' | 'overnightDepartureMin'> {
  note: string;
}

/** Holds the unsaved edits of `stop`. A failed save keeps them, and closing asks first. */
export function useStopForm(stop: Stop | null, onClose: () => void) {
  const updateStop = useOpenRouteStore((state) => state.updateStop);
  const [changes, setChanges] = useState<Partial<StopFormValues>>({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const savedValues: StopFormValues = {
    name: stop?.name ?? '',
    note: stop?.note ?? '',
    overnightDepartureMin: stop?.overnightDepartureMin ?? null,
  };
  const values = { ...savedValues, ...changes };

  function closeAndReset() {
    onClose();
    setChanges({});
    setIsConfirmingDiscard(false);
  }

  const submission = useSubmission(async () => stop && updateStop(stop.id, values), closeAndReset);

  return {
    ...submission,
    values,
    isNameMissing: values.name.trim() === '',
    isConfirmingDiscard,
    changeValues: (newValues: Partial<StopFormValues>) =>
      setChanges((current) => ({ ...current, ...newValues })),
    requestClose: () =>
      shallow(values, savedValues) ? submission.cancel() : setIsConfirmingDiscard(true),
    resumeEditing: () => setIsConfirmingDiscard(false),
  };
}
