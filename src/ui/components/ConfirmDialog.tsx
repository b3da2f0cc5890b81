import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import type { Action } from './Banner';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  icon?: IconName;
  /** With `error`, the confirm button is destructive. */
  tone?: 'error' | 'warning' | 'primary';
  /** A third choice. The buttons then stack. */
  secondaryAction?: Action;
  loading?: boolean;
  /** Shown below the message. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  icon = 'trash-can-outline',
  tone = 'error',
  secondaryAction,
  loading = false,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  useAnnouncement(visible ? title : null);
  const cancelButton = (
    <Button
      label={cancelLabel ?? t('common.cancel')}
      variant="outlined"
      disabled={loading}
      onPress={onCancel}
    />
  );
  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={tone === 'error' ? 'destructive' : 'filled'}
      loading={loading}
      onPress={onConfirm}
    />
  );
  return (
    <Dialog visible={visible} onClose={onCancel}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {children}
      </View>
      {secondaryAction ? (
        <View style={styles.stackedButtons}>
          {confirmButton}
          <Button {...secondaryAction} variant="tonal" disabled={loading} />
          {cancelButton}
        </View>
      ) : (
        <ButtonRow>
          {cancelButton}
          {confirmButton}
        </ButtonRow>
      )}
    </Dialog>
  );
}

interface DiscardDialogProps {
  visible: boolean;
  message?: string;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before unsaved changes are lost. */
export function DiscardDialog({ visible, message, onDiscard, onCancel }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={visible}
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, marginBottom: spacing.sm },
  stackedButtons: { gap: spacing.sm },
});
