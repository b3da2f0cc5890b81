import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ACTIVITIES, ApiError, MAX_NAME_LENGTH } from '@core/models';
import { DiscardGuard } from '@features/common/DiscardGuard';
import { OfflineBanner } from '@features/common/OfflineBanner';
import { useErrorMessage } from '@features/common/useErrorMessage';
import { LimitSheet } from '@features/limits/LimitSheet';
import { getActivityName } from '@i18n/names';
import type { ImportPreview } from '@state/importStore';
import { useNetworkStore } from '@state/stores';
import { Button, ErrorSheet, Icon, SheetSurface, TextField, Tile } from '@ui/components';
import { ACTIVITY_ICONS, spacing } from '@ui/tokens';

import { PreviewDetails } from './PreviewDetails';
import { QuotaNote } from './QuotaNote';
import { useImportForm } from './useImportForm';

export function ImportForm({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const form = useImportForm(preview);
  const { saveState } = form;
  const error = saveState.status === 'failed' ? saveState.error : null;

  return (
    <SheetSurface showHandle={false} style={styles.surface}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.fields}
      >
        <TextField
          label={t('import.name')}
          value={form.name}
          onChangeText={form.setName}
          maxLength={MAX_NAME_LENGTH}
          readOnly={form.isBusy}
          enterKeyHint="done"
          error={form.isNameMissing ? t('common.errors.nameRequired') : null}
          trailing={<Icon name="pencil-outline" size={20} color="textSecondary" />}
        />
        <View role="radiogroup" aria-label={t('import.activity')} style={styles.activities}>
          {ACTIVITIES.map((activity) => (
            <Tile
              key={activity}
              label={getActivityName(activity)}
              icon={ACTIVITY_ICONS[activity]}
              selected={activity === form.activity}
              disabled={form.isBusy}
              onPress={() => form.setActivity(activity)}
            />
          ))}
        </View>
        <PreviewDetails preview={preview} />
      </ScrollView>
      <OfflineBanner />
      <View style={styles.footer}>
        <Button
          label={t('common.confirm')}
          disabled={!isOnline || form.isNameMissing}
          loading={form.isBusy}
          onPress={form.saveRoute}
        />
        <QuotaNote />
      </View>

      <LimitSheet
        violation={saveState.status === 'blocked' ? saveState.violation : null}
        onClose={form.resumeEditing}
      />
      <ErrorSheet
        visible={saveState.status === 'failed'}
        title={t('import.errors.titles.save')}
        message={error instanceof ApiError ? getErrorMessage(error) : t('import.errors.saveFailed')}
        action={{ label: t('common.tryAgain'), onPress: form.saveRoute }}
        onClose={form.resumeEditing}
      />
      <DiscardGuard hasChanges={form.hasUnsavedText} />
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1 },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg },
  activities: { flexDirection: 'row', gap: spacing.sm },
  footer: { gap: spacing.sm },
});
