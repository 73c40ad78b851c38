import type { IconName } from '../../constants/icons';
import type { ScanProblem } from '../../stores/createScanStore';

interface ProblemDescription {
  icon: IconName;
  title: string;
  message: string;
}

const DESCRIPTIONS: Record<ScanProblem['reason'], ProblemDescription> = {
  notOnWifi: {
    icon: 'wifi-off',
    title: 'Connect to Wi-Fi to scan',
    message:
      'Join the same network as your border routers: the hubs or speakers that connect your Thread accessories.',
  },
  permissionDenied: {
    icon: 'home-lock',
    title: 'Allow access to your home',
    message:
      'Meshglass needs your home data to ask each accessory about its connections. Turn on Home Data in Settings. The scan stays on this phone.',
  },
  homeUnavailable: {
    icon: 'home-alert-outline',
    title: 'Home data is unavailable',
    message: 'Your home did not load. Check that it opens in the Home app, then scan again.',
  },
  platformUnsupported: {
    icon: 'home-alert-outline',
    title: 'Home data is unavailable',
    message:
      'Android does not let apps read Thread details from paired accessories, so Meshglass can only find your border routers here. To map the mesh, use an iPhone or iPad.',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'The scan did not finish',
    message: 'Something went wrong on this phone. Nothing was changed. Try scanning again.',
  },
};

export function describeScanProblem({ reason }: ScanProblem): ProblemDescription {
  return DESCRIPTIONS[reason];
}
