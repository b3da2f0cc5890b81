import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@features/common/useGoBack';
import { ScreenHeader, Spinner } from '@ui/components';
import { useTheme } from '@ui/theme';

import { ImportForm } from './ImportForm';
import { useImportPreview } from './useImportPreview';

export function ImportScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const preview = useImportPreview();

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <ScreenHeader title={t('import.title')} navigation="close" onNavigate={goBack} />
      {preview ? (
        <ImportForm preview={preview} />
      ) : (
        <View style={styles.loading}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
