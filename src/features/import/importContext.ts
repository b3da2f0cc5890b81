import { createContext, use } from 'react';

import type { ImportStore } from '@state/importStore';

export interface ImportActions {
  /** Opens the system file picker, then the preview. */
  importFile(): void;
  /** Opens the Paste link sheet. */
  pasteLink(): void;
}

export const ImportContext = createContext<{ store: ImportStore; actions: ImportActions } | null>(
  null,
);

export function useImportContext() {
  const context = use(ImportContext);
  if (!context) throw new Error('useImportContext requires an ImportProvider');
  return context;
}
