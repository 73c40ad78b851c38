import { HOME_ERROR_CODES, HomeError } from '../HomeError';
import type { NativeError } from './HomeGatewayModule';

/** Expo rejects with codes of its own, which become `failed`. */
export function throwHomeError({ code, message, matterStatus, clusterStatus }: NativeError): never {
  const homeErrorCode = HOME_ERROR_CODES.find((knownCode) => knownCode === code) ?? 'failed';
  throw new HomeError(homeErrorCode, message, { matterStatus, clusterStatus });
}
