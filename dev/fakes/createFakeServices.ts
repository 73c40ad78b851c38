import type { HomeTransport } from '../../src/services/home/HomeTransport';
import { isOnLocalNetwork } from '../../src/services/scan/isOnLocalNetwork';
import type { Services } from '../../src/services/Services';
import { createFakeBilling } from './createFakeBilling';
import { createFakeGateway } from './createFakeGateway';
import { createFakeLlmClient } from './createFakeLlmClient';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { createId } from './createId';
import { createMemoryKeychain } from './createMemoryKeychain';

/** What `expo-network` reports as the default route on iOS. */
const NETWORK_TYPES = { wifi: 'WIFI', vpn: 'UNKNOWN', cellular: 'CELLULAR' };

/** The services that differ between the dev app and tests. */
type HostServices = Pick<Services, 'storage' | 'phone' | 'shareJsonFile'>;

export function createFakeServices(
  settings: FakeSettingsStore,
  transport: HomeTransport,
  { storage, phone, shareJsonFile }: HostServices,
): Services {
  function assertDiskAvailable(): void {
    if (settings.getState().disk === 'full') throw new Error('Scripted failure: disk=full');
  }

  return {
    homeGateway: createFakeGateway(transport),
    billing: createFakeBilling(settings),
    llmClient: createFakeLlmClient(settings),
    keychain: createMemoryKeychain(),
    storage: {
      ...storage,
      setItem: async (key, value) => {
        assertDiskAvailable();
        await storage.setItem(key, value);
      },
    },
    phone,
    shareJsonFile: async (fileName, json) => {
      assertDiskAvailable();
      await shareJsonFile(fileName, json);
    },
    isOnLocalNetwork: () => isOnLocalNetwork(NETWORK_TYPES[settings.getState().network], transport),
    isScanSupported: () => settings.getState().homeAccess !== 'platformUnsupported',
    createId,
  };
}
