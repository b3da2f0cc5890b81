import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from '@state/services';

// AppFrame hides the splash screen when the fonts have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesContext>
  );
}
