export const HOME_ERROR_CODES = [
  /** The user denied access to home data or, when browsing, to the local network. */
  'permissionDenied',
  /** The home system did not load its homes, or has no Matter controller. */
  'homeUnavailable',
  /** The platform gives apps no access to accessory diagnostics. */
  'platformUnsupported',
  /** The accessory is no longer in any home. */
  'accessoryNotFound',
  'unreachable',
  'timeout',
  /** The accessory answered with a Matter status other than success. */
  'refused',
  'failed',
] as const;

export type HomeErrorCode = (typeof HOME_ERROR_CODES)[number];

interface RefusalStatus {
  matterStatus?: number | null;
  clusterStatus?: number | null;
}

export class HomeError extends Error {
  readonly code: HomeErrorCode;
  /** The Interaction Model status of a `refused` call. */
  readonly matterStatus: number | null;
  /** The cluster-specific status of a `refused` call. */
  readonly clusterStatus: number | null;

  constructor(code: HomeErrorCode, message: string, status: RefusalStatus = {}) {
    super(message);
    this.name = 'HomeError';
    this.code = code;
    this.matterStatus = status.matterStatus ?? null;
    this.clusterStatus = status.clusterStatus ?? null;
  }
}

export function getHomeErrorCode(error: unknown): HomeErrorCode {
  return error instanceof HomeError ? error.code : 'failed';
}
