import { router } from 'expo-router';
import { type PropsWithChildren, useMemo, useState } from 'react';

import { createImportStore } from '@state/importStore';
import { useServices } from '@state/services';
import { useStores } from '@state/stores';

import { FileImportSheets } from './FileImportSheets';
import { type ImportActions, ImportContext } from './importContext';
import { PasteLinkSheet } from './PasteLinkSheet';

/** Provides the import actions, and shows their sheets above whichever screen is open. */
export function ImportProvider({ children }: PropsWithChildren) {
  const { api } = useStores();
  const { files } = useServices();
  const [store] = useState(() => createImportStore({ api, files }));
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);

  const context = useMemo(() => {
    const actions: ImportActions = {
      async importFile() {
        if (await store.getState().importPickedFile()) router.navigate('/import');
      },
      pasteLink: () => setIsLinkSheetOpen(true),
    };
    return { store, actions };
  }, [store]);

  return (
    <ImportContext value={context}>
      {children}
      <PasteLinkSheet visible={isLinkSheetOpen} onClose={() => setIsLinkSheetOpen(false)} />
      <FileImportSheets />
    </ImportContext>
  );
}
