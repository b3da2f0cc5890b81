import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ACTIVITIES, MAX_NAME_LENGTH } from '@core/models';
import { DiscardGuard } from '@features/common/DiscardGuard';
import { RoutePreviewMap } from '@features/map/RoutePreviewMap';
import { getActivityName } from '@i18n/names';
import type { ImportPreview } from '@state/importStore';
import { IconButton, SheetBackground, TextField, Tile } from '@ui/components';
import { ACTIVITY_ICONS, radii, sizes, spacing } from '@ui/tokens';

import { ConfirmBar } from './ConfirmBar';
import { PreviewDetails } from './PreviewDetails';
import { SaveResultSheets } from './SaveResultSheets';
import { useImportForm } from './useImportForm';

/** On a small phone, or with the keyboard open, the map scrolls away with the fields. */
export function ImportForm({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const form = useImportForm(preview);
  const nameInputRef = useRef<TextInput>(null);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={sizes.field}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.map}>
          <RoutePreviewMap points={preview.polyline.points} bottomInset={radii.sheet} />
        </View>
        <View style={styles.fields}>
          <SheetBackground />
          <TextField
            ref={nameInputRef}
            label={t('import.name')}
            value={form.name}
            onChangeText={form.setName}
            maxLength={MAX_NAME_LENGTH}
            readOnly={form.isBusy}
            enterKeyHint="done"
            error={form.isNameMissing ? t('common.errors.nameRequired') : null}
            trailing={
              <IconButton
                icon="pencil-outline"
                label={t('import.editName')}
                color="textSecondary"
                onPress={() => nameInputRef.current?.focus()}
              />
            }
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
        </View>
      </KeyboardAwareScrollView>
      <ConfirmBar disabled={form.isNameMissing} loading={form.isBusy} onConfirm={form.saveRoute} />
      <SaveResultSheets
        saveState={form.saveState}
        onRetry={form.saveRoute}
        onClose={form.resumeEditing}
      />
      <DiscardGuard hasChanges={form.hasUnsavedText} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // The map continues behind the rounded corners of the fields' background.
  map: { flex: 1, minHeight: 132, marginBottom: -radii.sheet },
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 20 },
  activities: { flexDirection: 'row', gap: spacing.sm },
});
