import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { createBilling } from './billing/createBilling';
import { createPhone } from './createPhone';
import { createHomeGateway } from './home/createHomeGateway';
import { createNativeTransport } from './home/createNativeTransport';
import { createKeychain } from './keychain/createKeychain';
import { createLlmClient } from './llm/createLlmClient';
import { isOnLocalNetwork } from './scan/isOnLocalNetwork';
import type { Services } from './Services';
import { shareJsonFile } from './shareJsonFile';

export function createServices(): Services {
  const transport = createNativeTransport();
  return {
    homeGateway: createHomeGateway(transport),
    billing: createBilling(async () => (await getNetworkStateAsync()).isInternetReachable === true),
    llmClient: createLlmClient(),
    keychain: createKeychain(),
    storage: AsyncStorage,
    phone: createPhone(),
    shareJsonFile,
    isOnLocalNetwork: async () => isOnLocalNetwork((await getNetworkStateAsync()).type, transport),
    isScanSupported: () => Platform.OS === 'ios',
    createId: randomUUID,
  };
}
