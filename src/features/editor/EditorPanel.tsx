import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DraftSummary } from '@core/editing/measureDraft';
import { useFormatters } from '@features/common/useFormatters';
import { useIsShortScreen } from '@features/routeMap/useIsShortScreen';
import {
  Banner,
  Button,
  ElevationProfile,
  IconLabel,
  IconTile,
  SheetSurface,
  Text,
} from '@ui/components';
import { spacing } from '@ui/tokens';
import { useAnnouncement } from '@ui/useAnnouncement';

import { LengthWarning } from './LengthWarning';
import type { Editor } from './useEditor';

const COMPACT_PROFILE_HEIGHT = 28;
const PROFILE_HEIGHT = 48;

interface EditorPanelProps {
  editor: Editor;
  isDragging: boolean;
  isSaving: boolean;
  saveErrorMessage: string | null;
  onSave: () => void;
}

/** The next step until the route has a line, and then its figures and Save. */
export function EditorPanel({
  editor,
  isDragging,
  isSaving,
  saveErrorMessage,
  onSave,
}: EditorPanelProps) {
  const { t } = useTranslation();
  const { formatDistance, getDistanceParts, units } = useFormatters();
  const isCompact = useIsShortScreen();
  const { summary } = editor;
  useAnnouncement(summary && formatDistance(summary.lengthM));
  if (!summary) return <DrawingPrompt editor={editor} />;

  const distance = getDistanceParts(summary.lengthM);
  const status = getStatus(editor, isDragging);
  return (
    <SheetSurface showHandle={false} style={styles.surface}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="display">
            {distance.value}
            <Text variant="bodyStrong" color="textSecondary">{` ${distance.unit}`}</Text>
          </Text>
          {status ? (
            <Text variant="bodySmall" color="textSecondary">
              {t(`editor.status.${status}`)}
            </Text>
          ) : (
            <RouteFigures summary={summary} viaPointCount={editor.draft.legs.length - 1} />
          )}
        </View>
        <Button
          label={t('common.save')}
          disabled={isDragging || editor.isRouting || !editor.hasChanges}
          loading={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </View>
      <LengthWarning lengthM={summary.lengthM} />
      {saveErrorMessage && <Banner tone="error" message={saveErrorMessage} />}
      <ElevationProfile
        samples={summary.samples}
        units={units}
        height={isCompact ? COMPACT_PROFILE_HEIGHT : PROFILE_HEIGHT}
        showElevationLabels={!isCompact}
        showDistanceAxis={!isCompact}
      />
    </SheetSurface>
  );
}

function getStatus({ draft, hasChanges, isRouting, selectedIndex }: Editor, isDragging: boolean) {
  if (isDragging) return 'dragging';
  if (isRouting) return 'routing';
  if (selectedIndex !== null) return 'selected';
  return !hasChanges && draft.legs.length === 1 ? 'untouched' : null;
}

function RouteFigures({
  summary,
  viaPointCount,
}: {
  summary: DraftSummary;
  viaPointCount: number;
}) {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const viaPoints = t('editor.viaPointCount', { count: viaPointCount });
  if (summary.ascentM === null) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {viaPoints}
      </Text>
    );
  }
  const height = formatHeight(summary.ascentM);
  return (
    <IconLabel
      icon="arrow-top-right"
      aria-label={`${t('common.ascent', { height })}, ${viaPoints}`}
    >{`${height} · ${viaPoints}`}</IconLabel>
  );
}

function DrawingPrompt({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const step = editor.draft.targets.length === 0 ? 'start' : 'finish';
  const prompt = editor.isRouting ? t('editor.status.routing') : t(`editor.${step}Prompt`);
  useAnnouncement(prompt);
  return (
    <SheetSurface showHandle={false}>
      <View style={styles.row}>
        <IconTile icon="gesture-tap" />
        <View style={styles.text}>
          <Text variant="title">{prompt}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`editor.${step}PromptDetail`)}
          </Text>
        </View>
      </View>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  save: { minWidth: '32%' },
});
