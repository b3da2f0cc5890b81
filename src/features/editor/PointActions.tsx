import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isLoop } from '@core/editing/draft';
import { canDeleteViaPoint } from '@core/editing/draftChanges';
import type { EditorAction } from '@core/editing/editorReducer';
import type { Coordinate } from '@core/models';
import { Button } from '@ui/components';
import { sizes } from '@ui/tokens';

import { MapCallout } from './MapCallout';
import type { Editor } from './useEditor';

interface PointActionsProps {
  editor: Editor;
  /** The selected via point or, without a selection, a position beside the route. */
  coordinate: Coordinate;
  topInset: number;
  onAction: () => void;
}

/** "Delete point" for a via point. "Finish here" for a new position, or for the start of a loop. */
export function PointActions({ editor, coordinate, topInset, onAction }: PointActionsProps) {
  const { t } = useTranslation();
  const { draft, selectedIndex, dispatch } = editor;
  const canDelete = selectedIndex !== null && canDeleteViaPoint(draft, selectedIndex);
  const canFinish = selectedIndex === null || (selectedIndex === 0 && !isLoop(draft));
  if (!canDelete && !canFinish) return null;

  function runAction(action: EditorAction) {
    dispatch(action);
    onAction();
  }

  const buttonProps = {
    variant: 'map',
    size: 'small',
    floating: false,
    style: styles.button,
  } as const;
  return (
    <MapCallout coordinate={coordinate} topInset={topInset}>
      {canDelete && (
        <Button
          {...buttonProps}
          label={t('editor.deletePoint')}
          icon="trash-can-outline"
          onPress={() => runAction({ type: 'delete', viaIndex: selectedIndex })}
        />
      )}
      {canFinish && (
        <Button
          {...buttonProps}
          label={t('editor.finishHere')}
          icon="flag-checkered"
          onPress={() => runAction({ type: 'append', coordinate })}
        />
      )}
    </MapCallout>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexShrink: 1 },
});
