import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@core/models';
import { useSubmission } from '@features/common/useSubmission';
import type { RouteSummary } from '@state/routesStore';
import { useRoutesStore } from '@state/stores';
import { Banner, Button, ButtonRow, Dialog, DiscardDialog, Text, TextField } from '@ui/components';

interface RenameRouteDialogProps {
  visible: boolean;
  route: RouteSummary;
  onClose: () => void;
}

export function RenameRouteDialog({ visible, route, onClose }: RenameRouteDialogProps) {
  const { t } = useTranslation();
  const renameRoute = useRoutesStore((state) => state.renameRoute);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const name = typedName ?? route.name;
  const isEmpty = name.trim() === '';
  const isChanged = name.trim() !== route.name;

  function resetAndClose() {
    setTypedName(null);
    setIsDiscardVisible(false);
    onClose();
  }

  const renaming = useSubmission(() => renameRoute(route.id, name), resetAndClose);
  const saveName = isChanged ? renaming.submit : renaming.cancel;
  const requestClose = isChanged && !isEmpty ? () => setIsDiscardVisible(true) : renaming.cancel;

  return (
    <>
      <Dialog visible={visible} onClose={requestClose}>
        <Text role="heading" variant="headline">
          {t('routes.rename.title')}
        </Text>
        <TextField
          label={t('routes.rename.name')}
          value={name}
          onChangeText={setTypedName}
          maxLength={MAX_NAME_LENGTH}
          error={isEmpty ? t('common.errors.nameRequired') : null}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={isEmpty ? undefined : saveName}
        />
        {renaming.hasFailed && <Banner tone="error" message={t('common.errors.saveFailed')} />}
        <ButtonRow>
          <Button label={t('common.cancel')} variant="outlined" onPress={renaming.cancel} />
          <Button
            label={t('common.save')}
            disabled={isEmpty}
            loading={renaming.isPending}
            onPress={saveName}
          />
        </ButtonRow>
      </Dialog>
      <DiscardDialog
        visible={isDiscardVisible}
        onDiscard={renaming.cancel}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </>
  );
}
