import { useTranslation } from 'react-i18next';

import { useSubmission } from '@features/common/useSubmission';
import type { RouteSummary } from '@state/routesStore';
import { useAccountStore, useRoutesStore } from '@state/stores';
import { Banner, ConfirmDialog } from '@ui/components';

interface DeleteRouteDialogProps {
  visible: boolean;
  route: RouteSummary;
  onClose: () => void;
}

export function DeleteRouteDialog({ visible, route, onClose }: DeleteRouteDialogProps) {
  const { t } = useTranslation();
  const isPro = useAccountStore((state) => state.appState.isPro);
  const deleteRoute = useRoutesStore((state) => state.deleteRoute);
  const deletion = useSubmission(() => deleteRoute(route.id), onClose);

  const removalText = t('routes.delete.message', { count: route.stops.length });
  const hasUsedQuota = route.countedForQuota && !isPro;

  return (
    <ConfirmDialog
      visible={visible}
      title={t('routes.delete.title', { name: route.name })}
      message={hasUsedQuota ? `${removalText} ${t('routes.delete.noRefund')}` : removalText}
      confirmLabel={t('common.delete')}
      loading={deletion.isPending}
      onConfirm={deletion.submit}
      onCancel={deletion.cancel}
    >
      {deletion.hasFailed && <Banner tone="error" message={t('routes.delete.failed')} />}
    </ConfirmDialog>
  );
}
