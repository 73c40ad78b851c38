import { requireNativeModule } from 'expo';
import type { HomeTransport } from './HomeTransport';
import { createModuleTransport } from './native/createModuleTransport';
import type { HomeGatewayModule } from './native/HomeGatewayModule';

export function createNativeTransport(): HomeTransport {
  return createModuleTransport(requireNativeModule<HomeGatewayModule>('HomeGateway'));
}
