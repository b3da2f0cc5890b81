import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useGoBack } from '@features/common/useGoBack';
import type { ImportPreview } from '@state/importStore';

import { useImportContext } from './importContext';
import { decodeFileParameter } from './openWith';

/**
 * Returns the route to preview, or null while a file from another app is read. Leaves the screen
 * when there is no route to show.
 */
export function useImportPreview(): ImportPreview | null {
  const { store } = useImportContext();
  const uri = decodeFileParameter(useLocalSearchParams<{ file?: string }>().file);
  const leaveScreen = useEffectEvent(useGoBack());

  useEffect(() => {
    const { preview, importOpenedFile, cancelImport, clearPreview } = store.getState();
    let isReading = uri !== null;

    if (uri !== null) {
      void importOpenedFile(uri).then((hasPreview) => {
        if (isReading && !hasPreview) leaveScreen();
        isReading = false;
      });
    } else if (!preview) {
      leaveScreen();
    }

    return () => {
      if (isReading) cancelImport();
      isReading = false;
      clearPreview();
    };
  }, [store, uri]);

  return useStore(store, (state) => state.preview);
}
