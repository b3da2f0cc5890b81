import { useTranslation } from 'react-i18next';

import {
  getErrorCode,
  MAX_FILE_SIZE_BYTES,
  type RouteFileErrorCause,
} from '@core/formats/routeFileError';
import { formatFileSize } from '@i18n/formatters';
import type { FileSummary } from '@state/importStore';
import { type Action, ErrorSheet } from '@ui/components';

import { FileCard } from './FileCard';

interface RouteFileErrorSheetProps {
  visible: boolean;
  /** Null when the file could not be read at all. */
  cause: RouteFileErrorCause | null;
  file: FileSummary | null;
  action: Action;
  onClose: () => void;
}

export function RouteFileErrorSheet({ cause, file, ...sheetProps }: RouteFileErrorSheetProps) {
  const { t } = useTranslation();
  const explanation = cause
    ? t(`import.errors.causes.${cause}`, { limit: formatFileSize(MAX_FILE_SIZE_BYTES) })
    : t('import.errors.unreadable');
  return (
    <ErrorSheet
      icon="file-alert-outline"
      title={t(`import.errors.titles.${cause ? getErrorCode(cause) : 'file'}`)}
      message={t('import.errors.message', { cause: explanation })}
      {...sheetProps}
    >
      {file && (
        <FileCard
          file={file}
          detail={cause === 'onePoint' ? t('import.errors.onePoint') : undefined}
        />
      )}
    </ErrorSheet>
  );
}
