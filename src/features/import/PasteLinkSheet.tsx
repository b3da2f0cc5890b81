import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@features/common/OfflineBanner';
import { useErrorMessage } from '@features/common/useErrorMessage';
import {
  BottomSheet,
  Button,
  ButtonRow,
  ErrorSheet,
  ProgressBar,
  SheetHeader,
  TextField,
} from '@ui/components';

import { RouteFileErrorSheet } from './RouteFileErrorSheet';
import { usePasteLink } from './usePasteLink';

// The limit of the server's `url` parameter.
const MAX_LINK_LENGTH = 4096;

interface PasteLinkSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** An error sheet takes the place of this sheet, which returns with its text afterwards. */
export function PasteLinkSheet({ visible, onClose }: PasteLinkSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const link = usePasteLink(onClose);
  const { problem } = link;
  const fieldProblem = problem?.kind === 'link' ? problem : null;
  const advice = fieldProblem?.advice ?? (link.isClipboardEmpty ? 'nothingToPaste' : 'useHttps');

  return (
    <>
      <BottomSheet visible={visible && problem === fieldProblem} onClose={link.closeSheet}>
        <SheetHeader title={t('import.link.title')} onClose={link.closeSheet} />
        <TextField
          label={t('import.link.label')}
          placeholder={t('import.link.placeholder')}
          value={link.text}
          onChangeText={link.changeText}
          onSubmitEditing={link.canSubmit ? link.submitLink : undefined}
          maxLength={MAX_LINK_LENGTH}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          error={fieldProblem && t(`import.link.${fieldProblem.message}`)}
          helper={t(`import.link.${advice}`)}
          trailing={
            <Button
              label={t('import.link.paste')}
              icon="clipboard-outline"
              variant="tonal"
              size="small"
              onPress={link.pasteText}
            />
          }
        />
        <OfflineBanner />
        {link.progress > 0 && <ProgressBar label={t('import.progress')} progress={link.progress} />}
        <ButtonRow>
          {fieldProblem && (
            <Button
              label={t('import.link.importFile')}
              icon="tray-arrow-down"
              variant="tonal"
              onPress={link.importFile}
            />
          )}
          <Button
            label={t('common.continue')}
            disabled={!link.canSubmit}
            loading={link.isLoading}
            onPress={link.submitLink}
          />
        </ButtonRow>
      </BottomSheet>
      <RouteFileErrorSheet
        visible={problem?.kind === 'file'}
        cause={problem?.kind === 'file' ? problem.cause : null}
        file={link.file}
        action={{ label: t('import.errors.changeLink'), onPress: link.dismissProblem }}
        onClose={link.closeSheet}
      />
      <ErrorSheet
        visible={problem?.kind === 'request'}
        icon="cloud-alert-outline"
        title={t('import.errors.titles.link')}
        message={getErrorMessage(problem?.kind === 'request' ? problem.error : null)}
        action={{ label: t('common.tryAgain'), onPress: link.submitLink }}
        onClose={link.dismissProblem}
      />
    </>
  );
}
