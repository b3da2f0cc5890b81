import { use, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Card,
  Divider,
  Icon,
  type IconName,
  IsOverlayOpenContext,
  Overlay,
  Text,
  Touchable,
  useBottomPadding,
} from '@ui/components';
import { useFadeStyle } from '@ui/motion';
import { type ColorToken, FLOATING_SHADOW, fonts, sizes, spacing } from '@ui/tokens';
import { useAnnouncement } from '@ui/useAnnouncement';

import { type MenuTarget, RouteCard } from './RouteCard';

interface MenuContentProps {
  target: MenuTarget;
  onRename: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

/** Draws a copy of the route's card above the scrim, with the menu beside it. */
export function RouteMenu({
  visible,
  onClose,
  ...props
}: MenuContentProps & { visible: boolean; onClose: () => void }) {
  return (
    <Overlay visible={visible} onClose={onClose}>
      <MenuContent {...props} />
    </Overlay>
  );
}

function MenuContent({ target, onRename, onDuplicate, onDelete }: MenuContentProps) {
  const { t } = useTranslation();
  const fadeStyle = useFadeStyle(use(IsOverlayOpenContext));
  const minTop = useSafeAreaInsets().top;
  const maxBottom = useWindowDimensions().height - useBottomPadding();
  const [card, setCard] = useState({ top: 0, height: 0 });
  const [menuHeight, setMenuHeight] = useState(0);
  useAnnouncement(t('routes.menu.open', { name: target.route.name }));

  useLayoutEffect(() => {
    target.cardView?.measure((_x, _y, _width, height, _pageX, top) => setCard({ top, height }));
  }, [target]);

  const topBelowCard = card.top + card.height + spacing.sm;
  const topAboveCard = Math.max(minTop, card.top - spacing.sm - menuHeight);
  const menuTop = topBelowCard + menuHeight <= maxBottom ? topBelowCard : topAboveCard;

  return (
    <Animated.View pointerEvents="box-none" style={[styles.layer, fadeStyle]}>
      <View aria-hidden style={[styles.card, { top: card.top }]}>
        <RouteCard route={target.route} showProfile={target.showProfile} />
      </View>
      <Card
        role="menu"
        aria-label={target.route.name}
        onLayout={({ nativeEvent }) => setMenuHeight(nativeEvent.layout.height)}
        style={[styles.menu, { top: menuTop }]}
      >
        <MenuItem icon="pencil-outline" label={t('routes.menu.rename')} onPress={onRename} />
        <MenuItem icon="content-copy" label={t('routes.menu.duplicate')} onPress={onDuplicate} />
        <View style={styles.divider}>
          <Divider />
        </View>
        <MenuItem
          icon="trash-can-outline"
          label={t('common.delete')}
          color="error"
          onPress={onDelete}
        />
      </Card>
    </Animated.View>
  );
}

interface MenuItemProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  onPress: () => void;
}

function MenuItem({ icon, label, color, onPress }: MenuItemProps) {
  return (
    <Touchable role="menuitem" aria-label={label} onPress={onPress} style={styles.item}>
      <Icon name={icon} size={22} color={color} />
      <Text color={color} style={styles.itemLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  card: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  menu: {
    position: 'absolute',
    right: spacing.lg,
    minWidth: 208,
    paddingVertical: 6,
    boxShadow: FLOATING_SHADOW,
  },
  divider: { marginVertical: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  itemLabel: { fontFamily: fonts.medium },
});
