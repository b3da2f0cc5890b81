import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useImportActions } from '@features/import/useImportActions';

/** Returns the three ways to get a new route. */
export function useNewRouteActions() {
  const { t } = useTranslation();
  const router = useRouter();
  const { importFile, pasteLink } = useImportActions();
  return {
    file: { icon: 'tray-arrow-down', label: t('routes.newRoute.file.label'), onPress: importFile },
    link: { icon: 'link-variant', label: t('routes.newRoute.link.label'), onPress: pasteLink },
    draw: {
      icon: 'vector-polyline',
      label: t('routes.newRoute.draw.label'),
      onPress: () => router.navigate('/draw'),
    },
  } as const;
}
