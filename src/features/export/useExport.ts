import { useRef, useState } from 'react';

import type { Settings } from '@state/accountStore';
import { type ExportResult, exportRoute } from '@state/exportRoute';
import { useServices } from '@state/services';
import { useAccountStore, useStores } from '@state/stores';
import { playHaptic } from '@ui/haptics';

export type ExportState =
  ExportResult | { status: 'idle' | 'writing' | 'exportFailed' | 'choiceFailed' };

/** Exports the open route with the remembered format and receiver. */
export function useExport(onClose: () => void) {
  const services = useServices();
  const { openRoute, account } = useStores();
  const {
    exportFormat: format,
    gpxReceiver: receiver,
    units,
  } = useAccountStore((state) => state.appState);
  const [exportState, setExportState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  function changeChoice(changes: Partial<Pick<Settings, 'exportFormat' | 'gpxReceiver'>>): void {
    if (controllerRef.current) return;
    setExportState({ status: 'idle' });
    account
      .getState()
      .updateSettings(changes)
      .catch(() => setExportState({ status: 'choiceFailed' }));
  }

  function closeSheet(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setExportState({ status: 'idle' });
    onClose();
  }

  async function shareRoute(): Promise<void> {
    const { route, polyline, stops } = openRoute.getState();
    if (!route || !polyline || controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setExportState({ status: 'writing' });

    const result = await exportRoute(
      services,
      { name: route.name, activity: route.activity, points: polyline.points, stops },
      { format, receiver, units, speedKmh: route.speedKmh, signal },
    ).catch((): ExportState => ({ status: 'exportFailed' }));
    if (signal.aborted) return;

    controllerRef.current = null;
    setExportState(result);
    if (result.status === 'shared') onClose();
    if (result.status === 'exportFailed') playHaptic('error');
  }

  return { format, receiver, exportState, changeChoice, shareRoute, closeSheet };
}
