import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../haptics';
import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import type { Action } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SheetCloseButton } from './SheetHeader';
import { Text } from './Text';

interface ErrorSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message: string;
  icon?: IconName;
  action: Action;
  /** Shown between the message and the button. */
  children?: ReactNode;
}

/** Reports a failure, with the error haptic, and offers the next step. */
export function ErrorSheet({
  visible,
  onClose,
  title,
  message,
  icon = 'alert-circle-outline',
  action,
  children,
}: ErrorSheetProps) {
  useAnnouncement(visible ? title : null);
  useEffect(() => {
    if (visible) playHaptic('error');
  }, [visible]);

  return (
    <BottomSheet visible={visible} onClose={onClose} footer={<Button {...action} />}>
      <View style={styles.header}>
        <IconTile icon={icon} tone="error" />
        <SheetCloseButton onPress={onClose} />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  text: { gap: spacing.xs },
});
