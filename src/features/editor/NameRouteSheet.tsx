import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftSummary } from '@core/editing/measureDraft';
import { MAX_NAME_LENGTH, type Profile } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { NewRouteNotes } from '@features/limits/NewRouteNotes';
import { getActivityName } from '@i18n/names';
import {
  Banner,
  BottomSheet,
  Button,
  RouteThumbnail,
  SheetHeader,
  TextField,
} from '@ui/components';
import { sizes } from '@ui/tokens';

import type { RouteSave } from './useRouteSave';

interface NameRouteSheetProps {
  visible: boolean;
  profile: Profile;
  summary: DraftSummary;
  save: RouteSave;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Asks for the name of a drawn route. A typed name is still there when the sheet opens again. */
export function NameRouteSheet({
  visible,
  profile,
  summary,
  save,
  onSave,
  onClose,
}: NameRouteSheetProps) {
  const { t } = useTranslation();
  const { formatDistance, formatRoundedDistance } = useFormatters();
  const [typedName, setTypedName] = useState<string | null>(null);

  const distance = formatRoundedDistance(summary.lengthM);
  const name = typedName ?? t(`editor.saveSheet.defaultName.${profile}`, { distance });
  const isNameMissing = name.trim() === '';

  function submitName() {
    if (!isNameMissing) onSave(name);
  }

  const footer = (
    <>
      {save.errorMessage && <Banner tone="error" message={save.errorMessage} />}
      <Button
        label={t('editor.saveSheet.confirm')}
        disabled={isNameMissing}
        loading={save.isSaving}
        onPress={submitName}
      />
      <NewRouteNotes />
    </>
  );

  return (
    <BottomSheet visible={visible} onClose={onClose} footer={footer}>
      <SheetHeader
        title={t('editor.saveSheet.title')}
        subtitle={`${getActivityName(profile)} · ${formatDistance(summary.lengthM)}`}
        leading={<RouteThumbnail polyline={summary.samples} size={sizes.field} />}
        onClose={onClose}
      />
      <TextField
        label={t('editor.saveSheet.name')}
        value={name}
        onChangeText={setTypedName}
        maxLength={MAX_NAME_LENGTH}
        error={isNameMissing ? t('common.errors.nameRequired') : null}
        selectTextOnFocus={typedName === null}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
