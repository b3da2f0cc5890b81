import { StyleSheet, View } from 'react-native';

import { RouteListSkeleton } from '@features/routes/RouteListSkeleton';
import { Divider, Skeleton } from '@ui/components';
import { sizes } from '@ui/tokens';

import { AppHeader } from './AppHeader';

const TAB_LABEL_WIDTHS = [52, 42, 60];

/** The outline of the Routes tab, shown while the database opens. */
export function StartupScreen() {
  return (
    <>
      <AppHeader>
        <View style={styles.tabs}>
          {TAB_LABEL_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={14} />
          ))}
        </View>
        <Divider />
      </AppHeader>
      <RouteListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    height: sizes.tabs,
  },
});
