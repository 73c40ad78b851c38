import { sortBy, uniqBy } from 'es-toolkit/array';
import { mapKeys } from 'es-toolkit/object';
import type { BorderRouterService } from '../../../matter/decodeBorderRouter';
import { getHomeErrorCode } from '../HomeError';
import type { HomeGatewayModule } from './HomeGatewayModule';
import { throwHomeError } from './throwHomeError';

/** A service can be reported once per interface, and DNS-SD keys are case-insensitive. */
function normalizeServices(services: BorderRouterService[]): BorderRouterService[] {
  const sortedServices = sortBy(services, ['serviceName', ({ txt }) => -Object.keys(txt).length]);
  return uniqBy(sortedServices, ({ serviceName }) => serviceName).map(({ serviceName, txt }) => ({
    serviceName,
    txt: mapKeys(txt, (_value, key) => key.toLowerCase()),
  }));
}

export async function browseBorderRouters(
  nativeModule: HomeGatewayModule,
  durationMs: number,
): Promise<BorderRouterService[]> {
  const browseServices = (): Promise<BorderRouterService[]> =>
    nativeModule.browseBorderRouters(durationMs).then(normalizeServices, throwHomeError);
  try {
    return await browseServices();
  } catch (error) {
    // iOS may deny the browse that opens its Local Network prompt, whatever the user then answers.
    if (getHomeErrorCode(error) === 'permissionDenied') return browseServices();
    throw error;
  }
}
