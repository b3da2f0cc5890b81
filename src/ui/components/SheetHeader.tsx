import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  titleVariant?: 'headline' | 'title';
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Adds the Close button. */
  onClose?: () => void;
}

export function SheetHeader({
  title,
  titleVariant = 'headline',
  subtitle,
  leading,
  onClose,
}: SheetHeaderProps) {
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Text role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onClose && <SheetCloseButton onPress={onClose} />}
    </View>
  );
}

export function SheetCloseButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      label={t('common.close')}
      color="textSecondary"
      onPress={onPress}
      style={styles.close}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  close: { marginHorizontal: -spacing.md },
});
