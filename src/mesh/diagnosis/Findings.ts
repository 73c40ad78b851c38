import type { DeviceSnapshot, WeakPoint } from '../model';
import type { Diagnosis } from './diagnoseDevices';
import type { NetworkNotice } from './findNetworkNotices';

export interface WeakPointFinding {
  kind: 'weakPoint';
  weakPoint: WeakPoint;
  /** Of a weak link on a likely path, the end that is further from the border router. */
  device: DeviceSnapshot;
  /** The other end of a weak link. */
  peer: DeviceSnapshot | null;
  /** The devices whose diagnosis is this link. */
  affectedDevices: DeviceSnapshot[];
  /** How many devices have no known path without this link; 0 if the paths are not known. */
  dependentCount: number;
}

export interface DiagnosisFinding {
  kind: 'diagnosis';
  device: DeviceSnapshot;
  diagnosis: Diagnosis;
  /** The other devices behind a weak hop, which get no finding of their own. */
  affectedDevices: DeviceSnapshot[];
}

interface FaultFinding {
  kind: 'fault';
  device: DeviceSnapshot;
}

export type Finding = WeakPointFinding | DiagnosisFinding | FaultFinding;

export interface Findings {
  isNetworkDown: boolean;
  splitNetworks: NetworkNotice[];
  unanswered: DiagnosisFinding[];
  weakPoints: WeakPointFinding[];
  faults: FaultFinding[];
  /** Diagnoses of devices that answered, except those that a weak point already covers. */
  unreliable: DiagnosisFinding[];
  redundantWeakPoints: WeakPointFinding[];
}

/** Counts what needs action. A network that is down is already counted through its devices. */
export function countFindings(findings: Findings): number {
  const { splitNetworks, unanswered, weakPoints, faults, unreliable } = findings;
  return [splitNetworks, unanswered, weakPoints, faults, unreliable].flat().length;
}

/** Unique within one list of `Findings`. */
export function getFindingKey(finding: Finding): string {
  if (finding.kind !== 'weakPoint') return finding.device.deviceKey;
  const { reason, deviceKey, peerKey } = finding.weakPoint;
  return [reason, deviceKey, peerKey].join(':');
}

/** A weak link belongs to both of its routers. Redundant ones are left out. */
export function listDeviceWeakPoints(
  { weakPoints }: Findings,
  { deviceKey }: DeviceSnapshot,
): WeakPointFinding[] {
  return weakPoints.filter(
    ({ device, peer }) => device.deviceKey === deviceKey || peer?.deviceKey === deviceKey,
  );
}

export function hasWeakPoint(
  findings: Findings,
  device: DeviceSnapshot,
  reason: WeakPoint['reason'],
): boolean {
  return listDeviceWeakPoints(findings, device).some(
    ({ weakPoint }) => weakPoint.reason === reason,
  );
}
