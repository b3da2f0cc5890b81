import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Bounds, Profile, Stop } from '@core/models';
import { DiscardGuard } from '@features/common/DiscardGuard';
import { useGoBack } from '@features/common/useGoBack';
import { LimitSheet } from '@features/limits/LimitSheet';
import { getActivityName } from '@i18n/names';
import { Button, ScreenHeader, SegmentedControl } from '@ui/components';
import { ACTIVITY_ICONS, sizes, spacing } from '@ui/tokens';

import { EditorBanner } from './EditorBanner';
import { EditorMap, type EditorMode } from './EditorMap';
import { EditorPanel } from './EditorPanel';
import type { Editor } from './useEditor';
import type { RouteSave } from './useRouteSave';

const PROFILES: readonly Profile[] = ['hike', 'bike'];
const PROFILE_CONTROL_INSET = spacing.md + sizes.touchTarget;

interface RouteEditorProps {
  mode: EditorMode;
  editor: Editor;
  save: RouteSave;
  initialBounds: Bounds;
  stops?: readonly Stop[];
  onSave: () => void;
}

/** The screen that Draw route and Edit route share. */
export function RouteEditor({
  mode,
  editor,
  save,
  initialBounds,
  stops,
  onSave,
}: RouteEditorProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [panelHeight, setPanelHeight] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const { draft, dispatch } = editor;

  const clearButton = mode === 'draw' && draft.legs.length > 0 && (
    <Button
      label={t('editor.clear')}
      variant="text"
      onPress={() => dispatch({ type: 'clear' })}
      style={styles.clear}
    />
  );

  // Were the root view flattened, a change of its pointerEvents would re-parent the native map.
  return (
    <View collapsable={false} style={[styles.fill, save.isSaving && styles.inert]}>
      <ScreenHeader
        title={t(`editor.${mode}Title`)}
        navigation="close"
        onNavigate={goBack}
        trailing={clearButton}
      />
      <View style={styles.fill}>
        <EditorMap
          mode={mode}
          editor={editor}
          stops={stops}
          initialBounds={initialBounds}
          insets={{ top: PROFILE_CONTROL_INSET, bottom: panelHeight }}
          onDraggingChange={setIsDragging}
        />
        <View style={styles.topControls}>
          <SegmentedControl
            floating
            label={t('editor.activity')}
            options={PROFILES.map((profile) => ({
              value: profile,
              label: getActivityName(profile),
              icon: ACTIVITY_ICONS[profile],
            }))}
            value={draft.profile}
            onChange={(profile) => dispatch({ type: 'changeProfile', profile })}
          />
          <EditorBanner editor={editor} />
        </View>
        <View
          style={styles.panel}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          <EditorPanel
            editor={editor}
            isDragging={isDragging}
            isSaving={save.isSaving}
            saveErrorMessage={mode === 'edit' ? save.errorMessage : null}
            onSave={onSave}
          />
        </View>
      </View>
      <LimitSheet violation={save.violation} onClose={save.clearResult} />
      <DiscardGuard hasChanges={editor.hasChanges && save.savedRouteId === null} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  clear: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  topControls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
