import { useTranslation } from 'react-i18next';

import { Banner } from '@ui/components';

import type { ExportState } from './useExport';

export function ExportResultBanner({ exportState }: { exportState: ExportState }) {
  const { t } = useTranslation();
  switch (exportState.status) {
    case 'sharingUnavailable':
      return (
        <Banner
          icon="folder-outline"
          message={t('export.sharingUnavailable.message')}
          detail={t('export.sharingUnavailable.detail', { fileName: exportState.fileName })}
        />
      );
    case 'exportFailed':
      return (
        <Banner
          tone="error"
          message={t('export.failed.message')}
          detail={t('export.failed.detail')}
        />
      );
    case 'choiceFailed':
      return <Banner tone="error" message={t('common.errors.saveFailed')} />;
    default:
      return null;
  }
}
