import { secondsInDay } from 'date-fns/constants';
import {
  isChild,
  isLowBattery,
  isPossibleThreadAccessory,
  isUnmatchedBorderRouter,
} from '../devices';
import { isRouterLink, isWeakQuality } from '../links';
import type { MeshGraph } from '../MeshGraph';
import type { DeviceSnapshot, WeakPoint } from '../model';
import { isRecentEntry } from '../topology/indexObservations';
import {
  findLikelyPath,
  findWeakestHop,
  hasUnmatchedBorderRouter,
  type Hop,
} from './findLikelyPath';
import type { Uplinks } from './findUplinks';

/** The likely reason that a device fails, in order of precedence. */
export type Diagnosis =
  | { cause: 'networkDown' }
  | { cause: 'parentOffline'; parent: DeviceSnapshot }
  | { cause: 'attachedButUnresponsive'; parent: DeviceSnapshot }
  | { cause: 'batteryEmpty'; batteryPercent: number }
  | { cause: 'outOfRange' }
  | { cause: 'asleep' }
  | { cause: 'unknown' }
  | { cause: 'weakHop'; hop: Hop }
  | { cause: 'frequentParentChanges'; changesPerDay: number }
  | { cause: 'highErrorRate'; txErrorRate: number };

const MAX_PARENT_CHANGES_PER_DAY = 3;
const MIN_PARENT_CHANGE_UPTIME_DAYS = 2;

/** Whether the home has two or more Thread accessories and none of them answered. */
export function isNetworkDown(devices: DeviceSnapshot[]): boolean {
  const accessories = devices.filter(isPossibleThreadAccessory);
  return accessories.length >= 2 && accessories.every(({ reachable }) => !reachable);
}

function diagnoseUnansweredDevice(device: DeviceSnapshot, graph: MeshGraph): Diagnosis {
  const lastKnown = device.lastKnownState;
  // A current table row outranks the parent of an earlier scan.
  const parent = graph.findDevice(device.parentKey ?? lastKnown?.parentKey);
  if (parent && !parent.reachable) return { cause: 'parentOffline', parent };

  const childEntry = parent?.neighbors?.find(
    ({ extAddress }) => extAddress !== null && extAddress === device.extAddress,
  );
  if (parent && childEntry && isRecentEntry(childEntry)) {
    return { cause: 'attachedButUnresponsive', parent };
  }
  if (!lastKnown) return { cause: 'unknown' };

  const { batteryPercent, parentKey, lqi, role } = lastKnown;
  if (batteryPercent !== null && isLowBattery(batteryPercent)) {
    return { cause: 'batteryEmpty', batteryPercent };
  }
  if (parentKey !== null && isWeakQuality(lqi)) return { cause: 'outOfRange' };
  // A read times out only if the home system reports the accessory reachable.
  if (role === 'sleepyEndDevice' && device.readError === 'timeout') return { cause: 'asleep' };
  return { cause: 'unknown' };
}

function getParentChangesPerDay(device: DeviceSnapshot): number {
  const uptimeDays = (device.uptimeSec ?? 0) / secondsInDay;
  if (!isChild(device) || uptimeDays < MIN_PARENT_CHANGE_UPTIME_DAYS) return 0;
  return (device.parentChangeCount ?? 0) / uptimeDays;
}

/** Returns the first explanation that the evidence supports for each device, by device key. */
export function diagnoseDevices(
  graph: MeshGraph,
  uplinks: Uplinks,
  weakPoints: WeakPoint[],
): Map<string, Diagnosis> {
  const isDown = isNetworkDown(graph.devices);
  const unmatchedBorderRouters = graph.devices.filter(isUnmatchedBorderRouter);
  const highErrorRateKeys = new Set(
    weakPoints.filter(({ reason }) => reason === 'highErrorRate').map(({ deviceKey }) => deviceKey),
  );

  function diagnoseDevice(device: DeviceSnapshot): Diagnosis | null {
    if (isDown && isPossibleThreadAccessory(device)) return { cause: 'networkDown' };
    if (!device.reachable) return diagnoseUnansweredDevice(device, graph);

    const { hops } = findLikelyPath(graph, uplinks, device);
    // An unmatched border router may offer a better path, which leaves only the parent link certain.
    const certainHops = hasUnmatchedBorderRouter(unmatchedBorderRouters, device)
      ? hops.slice(0, 1).filter(({ link }) => !isRouterLink(link))
      : hops;
    const hop = findWeakestHop(certainHops);
    if (hop && isWeakQuality(hop.quality)) return { cause: 'weakHop', hop };

    const changesPerDay = getParentChangesPerDay(device);
    if (changesPerDay > MAX_PARENT_CHANGES_PER_DAY) {
      return { cause: 'frequentParentChanges', changesPerDay };
    }
    if (device.txErrorRate !== null && highErrorRateKeys.has(device.deviceKey)) {
      return { cause: 'highErrorRate', txErrorRate: device.txErrorRate };
    }
    return null;
  }

  const diagnoses = new Map<string, Diagnosis>();
  for (const device of graph.devices) {
    const diagnosis = diagnoseDevice(device);
    if (diagnosis) diagnoses.set(device.deviceKey, diagnosis);
  }
  return diagnoses;
}
