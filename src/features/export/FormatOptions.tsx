import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXPORT_FORMATS, type ExportFormat, GPX_RECEIVERS, type GpxReceiver } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { Chip, OptionCard, Text } from '@ui/components';
import { spacing } from '@ui/tokens';
import { useChangeAnnouncement } from '@ui/useAnnouncement';

interface ReceiverChipsProps {
  receiver: GpxReceiver;
  onReceiverChange: (receiver: GpxReceiver) => void;
}

interface FormatOptionsProps extends ReceiverChipsProps {
  format: ExportFormat;
  onFormatChange: (format: ExportFormat) => void;
}

export function FormatOptions({ format, onFormatChange, ...receiverProps }: FormatOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('export.format')} style={styles.options}>
      {EXPORT_FORMATS.map((option) => (
        <Fragment key={option}>
          <OptionCard
            title={t(`export.formats.${option}.title`)}
            subtitle={t(`export.formats.${option}.subtitle`)}
            selected={option === format}
            onPress={() => onFormatChange(option)}
          />
          {option === 'gpx' && format === 'gpx' && <ReceiverChips {...receiverProps} />}
        </Fragment>
      ))}
    </View>
  );
}

function ReceiverChips({ receiver, onReceiverChange }: ReceiverChipsProps) {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const effect = t(`export.effects.${receiver}`, {
    example: t(`export.shortNameExamples.${units}`),
  });
  useChangeAnnouncement(effect);
  return (
    <View style={styles.receivers}>
      <View role="radiogroup" aria-label={t('export.receiver')} style={styles.chips}>
        {GPX_RECEIVERS.map((option) => (
          <Chip
            key={option}
            label={t(`export.receivers.${option}`)}
            selected={option === receiver}
            onPress={() => onReceiverChange(option)}
            style={styles.chip}
          />
        ))}
      </View>
      <Text variant="bodySmall" color="textSecondary" style={styles.effect}>
        {effect}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  receivers: { gap: spacing.sm, paddingVertical: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  // Three equal columns, so that the check on the selected chip moves no other chip.
  chip: { flexGrow: 1, minWidth: '31%', justifyContent: 'center', paddingHorizontal: spacing.xs },
  effect: { paddingHorizontal: spacing.xs },
});
