import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceNetwork } from './network';

it('reads the connection again when the app returns to the foreground', () => {
  createDeviceNetwork();
  const handleChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  handleChange?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
