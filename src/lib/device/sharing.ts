import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { SharingService } from '@lib/files';

export const deviceSharing: SharingService = {
  isAvailable: isAvailableAsync,
  shareFile: shareAsync,
};
