/* eslint-disable @typescript-eslint/no-require-imports -- require() leaves the other platform's modules unevaluated. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./PhoneRoot').PhoneRoot,
);
