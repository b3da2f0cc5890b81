import { useTranslation } from 'react-i18next';

import { ApiError } from '@core/models';
import { useErrorMessage } from '@features/common/useErrorMessage';
import { LimitSheet } from '@features/limits/LimitSheet';
import { ErrorSheet } from '@ui/components';

import type { SaveState } from './useImportForm';

interface SaveResultSheetsProps {
  saveState: SaveState;
  onRetry: () => void;
  onClose: () => void;
}

/** Explains a blocked or failed save. The preview stays behind it, for another attempt. */
export function SaveResultSheets({ saveState, onRetry, onClose }: SaveResultSheetsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const error = saveState.status === 'failed' ? saveState.error : null;

  return (
    <>
      <LimitSheet
        violation={saveState.status === 'blocked' ? saveState.violation : null}
        onClose={onClose}
      />
      <ErrorSheet
        visible={saveState.status === 'failed'}
        title={t('import.errors.titles.save')}
        message={error instanceof ApiError ? getErrorMessage(error) : t('import.errors.saveFailed')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
        onClose={onClose}
      />
    </>
  );
}
