import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, truncateText } from '@core/models';
import { useReportFailure } from '@features/common/useReportFailure';
import { useRoutesStore, useSnackbarStore } from '@state/stores';

import type { MenuTarget } from './RouteCard';

/** The state of a route's menu and of the dialogs that follow it. */
export function useRouteMenu() {
  const { t } = useTranslation();
  const duplicateRoute = useRoutesStore((state) => state.duplicateRoute);
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const reportFailure = useReportFailure();
  const [target, setTarget] = useState<MenuTarget | null>(null);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | null>(null);

  const openMenu = useCallback((nextTarget: MenuTarget) => {
    setTarget(nextTarget);
    setStep('menu');
  }, []);

  async function duplicateTarget() {
    if (!target) return;
    setStep(null);
    const suffix = t('routes.duplicate.suffix');
    const copyName = truncateText(target.route.name, MAX_NAME_LENGTH - suffix.length) + suffix;
    try {
      await duplicateRoute(target.route.id, copyName);
      showSnackbar(t('routes.duplicate.done'));
    } catch {
      reportFailure(t('routes.duplicate.failed'));
    }
  }

  return { target, step, setStep, openMenu, duplicateTarget };
}
