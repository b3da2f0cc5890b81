import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useGoBack } from '@features/common/useGoBack';
import type { ImportPreview, ImportState } from '@state/importStore';

import { useImportContext } from './importContext';
import { decodeFileParameter } from './openWith';

const selectIsIdle = ({ attempt, preview }: ImportState) => !attempt && !preview;

/**
 * Returns the route to preview, or null while a file from another app is read. Leaves the screen
 * when there is no route to show.
 */
export function useImportPreview(): ImportPreview | null {
  const { store } = useImportContext();
  const uri = decodeFileParameter(useLocalSearchParams<{ file?: string }>().file);
  const isIdle = useStore(store, selectIsIdle);
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(useGoBack());

  useEffect(() => {
    const { importOpenedFile, clearPreview } = store.getState();
    if (uri !== null) void importOpenedFile(uri);
    return clearPreview;
  }, [store, uri]);

  useEffect(() => {
    // The store is read again, because the effect above may just have started an import.
    if (isFocused && isIdle && selectIsIdle(store.getState())) leaveScreen();
  }, [store, isFocused, isIdle]);

  return useStore(store, (state) => state.preview);
}
