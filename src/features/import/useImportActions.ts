import { type ImportActions, useImportContext } from './importContext';

export function useImportActions(): ImportActions {
  return useImportContext().actions;
}
