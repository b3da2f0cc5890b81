import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useGoBack } from '@features/common/useGoBack';
import { RoutePreviewMap } from '@features/map/RoutePreviewMap';
import { ScreenHeader, Spinner } from '@ui/components';
import { useTheme } from '@ui/theme';
import { radii } from '@ui/tokens';

import { ImportForm } from './ImportForm';
import { useImportPreview } from './useImportPreview';

export function ImportScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const preview = useImportPreview();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScreenHeader title={t('import.title')} navigation="close" onNavigate={goBack} />
      {preview ? (
        <>
          <View style={styles.map}>
            <RoutePreviewMap points={preview.polyline.points} bottomInset={radii.sheet} />
          </View>
          <ImportForm preview={preview} />
        </>
      ) : (
        <View style={styles.loading}>
          <Spinner />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The map continues behind the rounded corners of the form.
  map: { flex: 1, minHeight: 132, marginBottom: -radii.sheet },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
