import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuotaRow } from '@features/limits/QuotaRow';
import { Button, ButtonRow, EmptyState, RoutesIllustration, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { useNewRouteActions } from './useNewRouteActions';

export function RoutesEmptyState() {
  const { t } = useTranslation();
  const actions = useNewRouteActions();
  return (
    <EmptyState
      illustration={<RoutesIllustration />}
      title={t('routes.empty.title')}
      titleVariant="display"
      message={t('routes.empty.message')}
      footer={<QuotaRow framed />}
    >
      <Button {...actions.file} />
      <ButtonRow>
        <Button {...actions.link} variant="tonal" />
        <Button {...actions.draw} variant="tonal" />
      </ButtonRow>
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.formats}>
        {t('routes.empty.formats')}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  formats: { marginTop: spacing.xs },
});
