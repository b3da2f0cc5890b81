import { useTranslation } from 'react-i18next';

import { useServices } from '@state/services';

import { useReportFailure } from './useReportFailure';

/** Returns a function that opens a page outside the app and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const services = useServices();
  const reportFailure = useReportFailure();
  return (url) => void services.openUrl(url).catch(() => reportFailure(t('common.errors.openUrl')));
}
