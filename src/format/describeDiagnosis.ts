import type { Tone } from '../constants/theme';
import { getDisplayName } from '../mesh/devices';
import type { Diagnosis } from '../mesh/diagnosis/diagnoseDevices';
import type { DeviceSnapshot } from '../mesh/model';
import { formatTimePhrase } from './formatDate';
import { formatErrorRate } from './formatMeasurement';
import { formatPlacement } from './formatPlacement';

interface Explanation {
  tone: Tone;
  title: string;
  message: string;
}

export const NETWORK_DOWN_EXPLANATION: Explanation = {
  tone: 'error',
  title: 'The hub or the network is the likely cause',
  message:
    'None of your Thread accessories answered. Check that your hub has power and is on the same network as this phone.',
};

function formatLastAnswer({ lastKnownState }: DeviceSnapshot): string {
  return lastKnownState
    ? `It last answered ${formatTimePhrase(lastKnownState.readAt)}`
    : 'It has not answered a scan yet';
}

/** Words a diagnosis as likely, never as certain, with its evidence and what to try. */
export function describeDiagnosis(diagnosis: Diagnosis, device: DeviceSnapshot): Explanation {
  switch (diagnosis.cause) {
    case 'networkDown':
      return NETWORK_DOWN_EXPLANATION;
    case 'parentOffline':
      return {
        tone: 'error',
        title: `Check ${getDisplayName(diagnosis.parent)} first`,
        message: `${formatLastAnswer(device)}. The router that it used did not answer either, and is the likely cause.`,
      };
    case 'attachedButUnresponsive':
      return {
        tone: 'warning',
        title: 'It may be asleep or stuck',
        message: `It is on the mesh: ${getDisplayName(diagnosis.parent)} heard from it within a minute of the scan. If it still does not answer, restart it.`,
      };
    case 'batteryEmpty':
      return {
        tone: 'error',
        title: 'Its battery may be empty',
        message: `${formatLastAnswer(device)}, with ${diagnosis.batteryPercent}% left. Replace or charge the battery.`,
      };
    case 'outOfRange':
      return {
        tone: 'error',
        title: 'It may be out of range',
        message: `${formatLastAnswer(device)}, over a weak link. Move it closer to a router, or add one nearby.`,
      };
    case 'asleep':
      return {
        tone: 'primary',
        title: 'It is probably asleep',
        message: `${formatLastAnswer(device)}, and your home system still lists it as reachable. Press its button or trigger it to wake it.`,
      };
    case 'unknown':
      return {
        tone: 'error',
        title: 'No answer, cause unknown',
        message: `${formatLastAnswer(device)}. Check that it has power and is in range.`,
      };
    case 'weakHop': {
      const { source, target } = diagnosis.hop;
      return {
        tone: 'warning',
        title: 'Its likely path has a weak hop',
        message: `${getDisplayName(source)} barely reaches ${getDisplayName(target)}. A router ${formatPlacement(source, target)} may help.`,
      };
    }
    case 'frequentParentChanges':
      return {
        tone: 'warning',
        title: 'It seems to keep dropping off',
        message: `It has changed parent about ${Math.round(diagnosis.changesPerDay)} times a day since it last restarted. A router nearby that is never switched off may help.`,
      };
    case 'highErrorRate':
      return {
        tone: 'warning',
        title: 'Lost messages may slow it down',
        message: `${formatErrorRate(diagnosis.txErrorRate)} of its messages were lost since it last restarted. Moving it away from Wi-Fi routers and large metal objects may help.`,
      };
  }
}
