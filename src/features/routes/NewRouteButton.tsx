import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuota } from '@features/limits/useQuota';
import {
  BottomSheet,
  Button,
  Divider,
  IconTile,
  ListRow,
  SheetHeader,
  SnackbarAnchor,
  useBottomPadding,
} from '@ui/components';
import { spacing } from '@ui/tokens';

import { useNewRouteActions } from './useNewRouteActions';

export const NEW_ROUTE_BUTTON_HEIGHT = 56;

const SOURCES = ['file', 'link', 'draw'] as const;
const TILE_SIZE = 44;

/** The floating button, and the sheet that it opens. */
export function NewRouteButton() {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const quota = useQuota();
  const actions = useNewRouteActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <SnackbarAnchor />
      <Button
        label={t('routes.newRoute.title')}
        icon="plus"
        floating
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <BottomSheet visible={isSheetVisible} onClose={closeSheet}>
        <SheetHeader
          title={t('routes.newRoute.title')}
          subtitle={quota?.summary}
          onClose={closeSheet}
        />
        <View style={styles.options}>
          {SOURCES.map((source, index) => (
            <Fragment key={source}>
              {index > 0 && <Divider inset={spacing.lg + TILE_SIZE + spacing.md} />}
              <ListRow
                title={actions[source].label}
                subtitle={t(`routes.newRoute.${source}.description`)}
                leading={<IconTile icon={actions[source].icon} size={TILE_SIZE} />}
                onPress={() => {
                  closeSheet();
                  actions[source].onPress();
                }}
                style={styles.option}
              />
            </Fragment>
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.lg, bottom: 0 },
  button: { minHeight: NEW_ROUTE_BUTTON_HEIGHT, paddingLeft: 20 },
  options: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
