import { requireNativeModule } from 'expo';
import type { HomeTransport } from './HomeTransport';

export function createNativeTransport(): HomeTransport {
  return requireNativeModule<HomeTransport>('HomeGateway');
}
