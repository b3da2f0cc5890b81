import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@state/services';
import { useNetworkStore } from '@state/stores';

import { classifyLinkError } from './classifyLinkError';
import { useImportContext } from './importContext';

export function usePasteLink(onClose: () => void) {
  const { clipboard } = useServices();
  const { store, actions } = useImportContext();
  const { attempt, failure, importLink, cancelImport } = useStore(store);
  const isOnline = useNetworkStore((state) => state.isOnline);
  // The text outlives the sheet, so closing the sheet loses nothing.
  const [text, setText] = useState('');
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  const problem = failure?.origin === 'link' ? classifyLinkError(failure.error) : null;
  const isUnsupported = problem?.kind === 'link' && problem.message === 'unsupported';
  const canSubmit = isOnline && !attempt && !isUnsupported && text.trim() !== '';

  // A file replaces the link, whether it is picked from this sheet or opened from another app.
  const isImportingFile = attempt?.origin === 'file';
  useEffect(() => {
    if (isImportingFile) onClose();
  }, [isImportingFile, onClose]);

  function changeText(nextText: string): void {
    cancelImport();
    setIsClipboardEmpty(false);
    setText(nextText);
  }

  async function pasteText(): Promise<void> {
    // A clipboard that cannot be read gets the same advice as an empty one.
    const clipboardText = (await clipboard.readText().catch(() => '')).trim();
    changeText(clipboardText || text);
    setIsClipboardEmpty(clipboardText === '');
  }

  async function submitLink(): Promise<void> {
    if (!(await importLink(text))) return;
    setText('');
    onClose();
    router.navigate('/import');
  }

  function closeSheet(): void {
    cancelImport();
    setIsClipboardEmpty(false);
    onClose();
  }

  return {
    text,
    problem,
    file: failure?.file ?? null,
    isClipboardEmpty,
    canSubmit,
    isLoading: attempt?.origin === 'link',
    progress: attempt?.progress ?? 0,
    changeText,
    pasteText,
    submitLink,
    closeSheet,
    importFile: actions.importFile,
    dismissProblem: cancelImport,
  };
}
