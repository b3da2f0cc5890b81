import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { Billing } from '@lib/billing';
import type { AppConfig } from '@lib/config';
import { deviceFiles } from '@lib/device/files';
import { createDeviceNetwork } from '@lib/device/network';
import { deviceSharing } from '@lib/device/sharing';
import { DeviceMapView } from '@lib/map/DeviceMapView';
import type { Services } from '@state/services';

import { createCommonServices } from './commonServices';

export function createDeviceServices(config: AppConfig, billing: Billing): Services {
  return {
    ...createCommonServices(config),
    billing,
    files: deviceFiles,
    sharing: deviceSharing,
    network: createDeviceNetwork(),
    MapView: DeviceMapView,
    clearMapCache: () => OfflineManager.clearAmbientCache(),
  };
}
