import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@features/common/useGoBack';
import { ScreenHeader, Spinner } from '@ui/components';

import type { EditorMode } from './EditorMap';

export function EditorLoading({ mode }: { mode: EditorMode }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <>
      <ScreenHeader title={t(`editor.${mode}Title`)} navigation="close" onNavigate={goBack} />
      <View style={styles.content}>
        <Spinner size="large" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
