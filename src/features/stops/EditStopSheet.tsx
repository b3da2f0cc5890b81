import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Stop } from '@core/models';
import { DEFAULT_DEPARTURE_MIN } from '@core/schedule/schedule';
import { stepTimeOfDay } from '@core/schedule/steps';
import { useFormatters } from '@features/common/useFormatters';
import { RemoveDetourDialog } from '@features/place/RemoveDetourDialog';
import { formatTime } from '@features/schedule/formatWallTime';
import { NumberStepper } from '@features/schedule/NumberStepper';
import { getCategoryName } from '@i18n/names';
import {
  Banner,
  BottomSheet,
  Button,
  ButtonRow,
  CategoryIcon,
  DiscardDialog,
  Divider,
  SheetHeader,
  SwitchRow,
  TextField,
} from '@ui/components';

import { useStopForm } from './useStopForm';
import { useStopRemoval } from './useStopRemoval';

interface EditStopSheetProps {
  /** Null hides the sheet. */
  stop: Stop | null;
  onClose: () => void;
}

export function EditStopSheet({ stop, onClose }: EditStopSheetProps) {
  const { t } = useTranslation();
  const { formatDistanceMark } = useFormatters();
  const form = useStopForm(stop, onClose);
  const { requestRemoval, dialogProps } = useStopRemoval(form.cancel);

  const footer = stop && (
    <>
      {form.hasFailed && <Banner tone="error" message={t('common.errors.saveFailed')} />}
      <ButtonRow>
        <Button
          variant="destructiveTonal"
          icon="trash-can-outline"
          label={t('stops.edit.remove')}
          onPress={() => requestRemoval(stop)}
        />
        <Button
          label={t('common.save')}
          disabled={form.isNameMissing}
          loading={form.isPending}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <BottomSheet visible={stop !== null} onClose={form.requestClose} footer={footer}>
        {stop && (
          <>
            <SheetHeader
              title={t('stops.edit.title')}
              subtitle={`${getCategoryName(stop.category)} · ${formatDistanceMark(stop.distAlongM)}`}
              leading={<CategoryIcon category={stop.category} size={48} />}
              onClose={form.requestClose}
            />
            <TextField
              label={t('stops.edit.name')}
              value={form.values.name}
              maxLength={MAX_NAME_LENGTH}
              error={form.isNameMissing ? t('common.errors.nameRequired') : null}
              returnKeyType="done"
              onChangeText={(name) => form.changeValues({ name })}
            />
            <TextField
              multiline
              showCounter
              label={t('stops.edit.note')}
              helper={t('stops.edit.noteHelper')}
              value={form.values.note}
              maxLength={MAX_NOTE_LENGTH}
              onChangeText={(note) => form.changeValues({ note })}
            />
            <OvernightFields
              departureMin={form.values.overnightDepartureMin}
              onChange={(overnightDepartureMin) => form.changeValues({ overnightDepartureMin })}
            />
          </>
        )}
      </BottomSheet>
      <DiscardDialog
        visible={form.isConfirmingDiscard}
        onDiscard={form.cancel}
        onCancel={form.resumeEditing}
      />
      <RemoveDetourDialog {...dialogProps} />
    </>
  );
}

interface OvernightFieldsProps {
  departureMin: number | null;
  onChange: (departureMin: number | null) => void;
}

function OvernightFields({ departureMin, onChange }: OvernightFieldsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <Divider />
      <SwitchRow
        label={t('stops.edit.overnight')}
        helper={t('stops.edit.overnightHelper')}
        value={departureMin !== null}
        onChange={(isOvernight) => onChange(isOvernight ? DEFAULT_DEPARTURE_MIN : null)}
      />
      {departureMin !== null && (
        <NumberStepper
          label={t('stops.edit.departure')}
          value={departureMin}
          formatValue={formatTime}
          stepValue={stepTimeOfDay}
          onChange={onChange}
        />
      )}
    </View>
  );
}
