import { secondsInHour } from 'date-fns/constants';
import { Cluster } from '../../matter/clusters';
import type { Diagnostics } from '../../matter/decodeDiagnostics';
import { decodeText } from '../../matter/decodeValue';
import type { DeviceCategory, DeviceSnapshot, LastKnownState } from '../model';
import { type AccessoryReading, hasAnswered, isMatterNode } from '../readings';

/** A child polls fast just after it joins, so the average needs hours to settle. */
const MIN_POLL_ESTIMATE_UPTIME_SEC = 2 * secondsInHour;

function estimatePollPeriodMs({ thread, uptimeSec }: Diagnostics): number | null {
  const pollCount = thread?.role === 'sleepyEndDevice' ? (thread.txDataPollCount ?? 0) : 0;
  if (pollCount === 0 || uptimeSec === null || uptimeSec < MIN_POLL_ESTIMATE_UPTIME_SEC) {
    return null;
  }
  return Math.round((uptimeSec * 1000) / pollCount);
}

function findCategory({
  accessory,
  diagnostics,
  readError,
}: AccessoryReading): DeviceCategory | null {
  if (!accessory.isMatter) return 'homeOnly';
  if (diagnostics?.interfaceType === 'thread') {
    return diagnostics.thread ? 'threadDiag' : 'threadHidden';
  }
  // Only a complete read shows that a node without a known interface is not on Thread.
  const isOffThread = accessory.isBridged || Boolean(diagnostics?.interfaceType) || !readError;
  return isOffThread ? 'matterWifi' : null;
}

function getDiagnosticsFields(diagnostics: Diagnostics): Partial<DeviceSnapshot> {
  const { thread, battery, faults, uptimeSec, rebootCount, idleDurationSec, wifiRssi } =
    diagnostics;
  return {
    ...faults,
    ...(thread && {
      routeTable: thread.routeTable,
      neighbors: thread.neighbors,
      leaderRouterId: thread.leaderRouterId,
      txErrorRate: thread.txErrorRate,
      txAckRequestCount: thread.txAckRequestCount,
      parentChangeCount: thread.parentChangeCount,
    }),
    batteryDescription: battery?.description ?? null,
    sleepyPollMs: estimatePollPeriodMs(diagnostics),
    idleDurationSec,
    uptimeSec,
    rebootCount,
    wifiRssi,
  };
}

/** Returns the fields of a device that come from the accessory itself and the home system. */
export function getAccessoryFields(
  reading: AccessoryReading,
  lastKnownState: LastKnownState | undefined,
): Partial<DeviceSnapshot> {
  const { accessory, diagnostics, readError, readAt, readDurationMs } = reading;
  const reachable = hasAnswered(reading);
  const deviceKind =
    diagnostics?.descriptor.deviceKind ??
    (readError ? lastKnownState?.deviceKind : null) ??
    accessory.deviceKind;
  return {
    ...(diagnostics && getDiagnosticsFields(diagnostics)),
    ...(deviceKind === 'borderRouter' && { isBorderRouter: true }),
    deviceKey: accessory.id,
    accessoryId: accessory.id,
    name: decodeText(accessory.name) ?? 'Unnamed accessory',
    room: decodeText(accessory.room),
    category: findCategory(reading) ?? lastKnownState?.category ?? 'unknown',
    deviceKind,
    connection: accessory.isBridged ? 'bridged' : (diagnostics?.interfaceType ?? null),
    manufacturer: decodeText(accessory.manufacturer),
    model: decodeText(accessory.model),
    firmwareVersion: decodeText(accessory.firmwareVersion),
    isMatterNode: isMatterNode(accessory),
    supportsIdentify:
      accessory.supportsIdentify ||
      (diagnostics?.descriptor.clusterIds.includes(Cluster.identify) ?? false),
    hasBattery: Boolean(diagnostics?.battery) || accessory.hasBattery,
    // The home system's level is cached, so it is used only where Matter cannot be read at all.
    batteryPercent:
      diagnostics || !reachable
        ? (diagnostics?.battery?.percent ?? null)
        : accessory.batteryPercent,
    reachable,
    readError,
    readAt,
    readDurationMs,
    lastKnownState: reachable ? null : (lastKnownState ?? null),
  };
}
