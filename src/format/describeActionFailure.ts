import { MatterStatus } from '../matter/statusCodes';
import type { ActionFailure } from '../services/actions/ActionFailure';
import type { HomeErrorCode } from '../services/home/HomeError';

export const NOT_RECORDED_MESSAGE =
  'No record of this could be saved. Your phone’s storage may be full.';

const NO_ANSWER = 'The accessory did not answer. Wake it or check its power, then try again.';
const NOT_ALLOWED = 'this phone is not allowed to do that. Ask the owner of the home.';
const NOT_SUPPORTED = 'it does not support this.';

const MESSAGES_BY_CODE: Record<HomeErrorCode, string> = {
  permissionDenied: 'Meshglass has no access to your home. Allow it in system Settings.',
  homeUnavailable: 'Your home could not be reached. Check your Wi-Fi and hub, then try again.',
  platformUnsupported: 'This phone does not let apps reach your accessories.',
  accessoryNotFound: 'This accessory is no longer in your home. Scan again to update the list.',
  unreachable: NO_ANSWER,
  timeout: NO_ANSWER,
  refused: 'The accessory refused and gave no reason.',
  failed: 'Your home system reported an error. Try again.',
};

const REASONS_BY_STATUS: Record<number, string> = {
  [MatterStatus.unsupportedAccess]: NOT_ALLOWED,
  [MatterStatus.accessRestricted]: NOT_ALLOWED,
  [MatterStatus.unsupportedEndpoint]: NOT_SUPPORTED,
  [MatterStatus.unsupportedCluster]: NOT_SUPPORTED,
  [MatterStatus.unsupportedCommand]: NOT_SUPPORTED,
  [MatterStatus.unsupportedAttribute]: NOT_SUPPORTED,
  [MatterStatus.unsupportedWrite]: 'this setting is read-only.',
  [MatterStatus.invalidCommand]: 'it did not understand the request.',
  [MatterStatus.invalidDataType]: 'it did not understand the value.',
  [MatterStatus.constraintError]: 'it does not accept this value. Try another.',
  [MatterStatus.resourceExhausted]: 'it is out of memory. Restart it and try again.',
  [MatterStatus.busy]: 'it is busy. Try again in a moment.',
  [MatterStatus.invalidInState]: 'it cannot do that in its current mode.',
};

export function describeActionFailure({ code, matterStatus }: ActionFailure): string {
  if (code !== 'refused' || matterStatus === null || matterStatus === MatterStatus.failure) {
    return MESSAGES_BY_CODE[code];
  }
  const reason = REASONS_BY_STATUS[matterStatus] ?? `Matter status 0x${matterStatus.toString(16)}.`;
  return `The accessory refused: ${reason}`;
}
