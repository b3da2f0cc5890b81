import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSubmission } from '@features/common/useSubmission';
import { useAccountStore, useRoutesStore, useSnackbarStore } from '@state/stores';
import { Banner, ConfirmDialog, Text } from '@ui/components';

export function DeleteAllDataDialog({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const routes = useRoutesStore((state) => state.summaries);
  const deleteAllData = useAccountStore((state) => state.deleteAllData);
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);

  const deletion = useSubmission(async () => {
    await deleteAllData();
    router.navigate('/');
    showSnackbar(t('settings.deleteAll.done'));
  }, onClose);

  const stopCount = routes.reduce((count, { stops }) => count + stops.length, 0);
  const items = [
    routes.length > 0 && t('settings.deleteAll.routeCount', { count: routes.length }),
    stopCount > 0 && t('common.stopCount', { count: stopCount }),
    t('settings.deleteAll.files'),
  ];

  return (
    <ConfirmDialog
      visible={visible}
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message', { items: items.filter(Boolean).join(', ') })}
      confirmLabel={t('settings.deleteAll.confirm')}
      loading={deletion.isPending}
      onConfirm={deletion.submit}
      onCancel={deletion.cancel}
    >
      <Text color="textSecondary">{t('settings.deleteAll.subscription')}</Text>
      {deletion.hasFailed && <Banner tone="error" message={t('settings.deleteAll.failed')} />}
    </ConfirmDialog>
  );
}
