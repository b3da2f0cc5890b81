import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RouteFileError } from '@core/formats/routeFileError';
import { BottomSheet, Button, ProgressBar, SheetHeader } from '@ui/components';

import { FileCard } from './FileCard';
import { useImportContext } from './importContext';
import { RouteFileErrorSheet } from './RouteFileErrorSheet';

// A smaller file is read before a sheet could finish opening.
const MIN_PROGRESS_SIZE_BYTES = 1024 * 1024;

/** The progress and the failure of reading a file that the user picked or opened. */
export function FileImportSheets() {
  const { t } = useTranslation();
  const { store, actions } = useImportContext();
  const { attempt, failure, cancelImport } = useStore(store);
  const file = attempt?.origin === 'file' ? attempt.file : null;
  const showsProgress = file !== null && (file.sizeBytes ?? Infinity) >= MIN_PROGRESS_SIZE_BYTES;

  return (
    <>
      <BottomSheet visible={showsProgress} onClose={cancelImport}>
        <SheetHeader title={t('import.progress')} />
        {file && <FileCard file={file} />}
        <ProgressBar label={t('import.progress')} progress={attempt?.progress ?? 0} />
        <Button label={t('common.cancel')} variant="neutral" onPress={cancelImport} />
      </BottomSheet>
      <RouteFileErrorSheet
        visible={failure?.origin === 'file'}
        cause={failure?.error instanceof RouteFileError ? failure.error.cause : null}
        file={failure?.file ?? null}
        action={{ label: t('import.errors.chooseAnotherFile'), onPress: actions.importFile }}
        onClose={cancelImport}
      />
    </>
  );
}
