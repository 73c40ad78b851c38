import { createHomeGateway, type HomeGateway } from '../../src/services/home/createHomeGateway';
import type { HomeTransport } from '../../src/services/home/HomeTransport';

/** The gateway of the dev app and of tests. */
export function createFakeGateway(transport: HomeTransport): HomeGateway {
  return createHomeGateway(transport);
}
