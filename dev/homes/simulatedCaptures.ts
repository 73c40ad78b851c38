import apartment from '../captures/apartment.capture.json';
import chain from '../captures/chain.capture.json';
import endDevicesOnly from '../captures/end-devices-only.capture.json';
import familyHome from '../captures/family-home.capture.json';
import fiveAccessories from '../captures/five-accessories.capture.json';
import hubRouter from '../captures/hub-router.capture.json';
import large from '../captures/large.capture.json';
import leaderChangeAfter from '../captures/leader-change-after.capture.json';
import leaderChangeBefore from '../captures/leader-change-before.capture.json';
import leaderOutOfRange from '../captures/leader-out-of-range.capture.json';
import reparentAfter from '../captures/reparent-after.capture.json';
import reparentBefore from '../captures/reparent-before.capture.json';
import splitPartition from '../captures/split-partition.capture.json';
import twoNetworks from '../captures/two-networks.capture.json';

/** Bundled for the dev app, which cannot read files. Each is validated when it is used. */
export const SIMULATED_CAPTURES: Record<string, unknown> = {
  apartment,
  chain,
  'end-devices-only': endDevicesOnly,
  'family-home': familyHome,
  'five-accessories': fiveAccessories,
  'hub-router': hubRouter,
  large,
  'leader-change-after': leaderChangeAfter,
  'leader-change-before': leaderChangeBefore,
  'leader-out-of-range': leaderOutOfRange,
  'reparent-after': reparentAfter,
  'reparent-before': reparentBefore,
  'split-partition': splitPartition,
  'two-networks': twoNetworks,
};
