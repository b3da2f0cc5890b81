import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardDialog } from '@ui/components';

/** Asks before the screen closes by any means: a button, Android's back button or the iOS swipe. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setPreventedAction(data.action));

  function discardChanges() {
    setPreventedAction(null);
    if (preventedAction) navigation.dispatch(preventedAction);
  }

  return (
    <DiscardDialog
      visible={hasChanges && preventedAction !== null}
      onDiscard={discardChanges}
      onCancel={() => setPreventedAction(null)}
    />
  );
}
