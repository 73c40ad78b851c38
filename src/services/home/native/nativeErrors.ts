import { HOME_ERROR_CODES, HomeError, type HomeErrorCode } from '../HomeError';
import type { FrameworkError } from './HomeGatewayModule';

/** In this domain, the error code is the Matter status that the accessory answered with. */
const INTERACTION_ERROR_DOMAIN = 'MTRInteractionErrorDomain';

const ERROR_CODES_BY_DOMAIN: Record<string, Record<number, HomeErrorCode>> = {
  MTRErrorDomain: {
    9: 'timeout',
  },
  HMErrorDomain: {
    4: 'unreachable', // accessoryNotReachable
    8: 'timeout', // operationTimedOut
    9: 'unreachable', // accessoryPoweredOff
    10: 'refused', // accessDenied
    17: 'refused', // insufficientPrivileges
    47: 'permissionDenied', // homeAccessNotAuthorized
    54: 'unreachable', // communicationFailure
  },
};

export function convertFrameworkError(error: FrameworkError): HomeError {
  const { domain, code, clusterStatus } = error;
  const message = `Framework error: domain=${domain}, code=${code}, message=${error.message}`;
  return domain === INTERACTION_ERROR_DOMAIN
    ? new HomeError('refused', message, { matterStatus: code, clusterStatus })
    : new HomeError(ERROR_CODES_BY_DOMAIN[domain]?.[code] ?? 'failed', message);
}

/** Rethrows a rejection of the native module as a `HomeError`. Expo adds codes of its own. */
export function throwHomeError(rejection: unknown): never {
  const { code, message } = rejection as Error & { code?: string };
  throw new HomeError(HOME_ERROR_CODES.find((known) => known === code) ?? 'failed', message);
}
