import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGoBack } from '@features/common/useGoBack';
import { useOpenUrl } from '@features/common/useOpenUrl';
import {
  Card,
  Divider,
  Icon,
  type IconName,
  ListRow,
  ScreenHeader,
  Text,
  useBottomPadding,
} from '@ui/components';
import { sizes, spacing } from '@ui/tokens';

const ICON_SIZE = 22;

export function SettingsList({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView contentContainerStyle={[styles.list, { paddingBottom }]}>{children}</ScrollView>
  );
}

/** A screen that opens from Settings. */
export function SettingsPage({ title, children }: { title: string; children: ReactNode }) {
  const goBack = useGoBack();
  return (
    <>
      <ScreenHeader title={title} onNavigate={goBack} />
      <SettingsList>{children}</SettingsList>
    </>
  );
}

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.sectionTitle}>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

type SettingsRowProps = ComponentProps<typeof ListRow> & { icon: IconName };

export function SettingsRow({ icon, style, ...props }: SettingsRowProps) {
  const leading = <Icon name={icon} size={ICON_SIZE} color={props.titleColor ?? 'textSecondary'} />;
  return <ListRow leading={leading} style={[styles.row, style]} {...props} />;
}

/** A row whose `subtitle` is a paragraph. */
export function ParagraphRow(props: SettingsRowProps) {
  return <SettingsRow style={styles.paragraphRow} {...props} />;
}

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...props }: SettingsRowProps & { url: string }) {
  const openUrl = useOpenUrl();
  const trailing = <Icon name="open-in-new" size={20} color="textSecondary" />;
  return <ParagraphRow role="link" trailing={trailing} onPress={() => openUrl(url)} {...props} />;
}

export function RowDivider() {
  return <Divider inset={spacing.lg + ICON_SIZE + spacing.md} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.lg },
  section: { gap: spacing.sm },
  sectionTitle: { marginLeft: spacing.xs },
  row: { minHeight: sizes.button, paddingLeft: spacing.lg, paddingRight: spacing.md },
  paragraphRow: { alignItems: 'flex-start', paddingVertical: 15, paddingRight: spacing.lg },
});
