import type { DeviceRole, WeakPoint } from '../model';

/**
 * One difference between two scans, as plain JSON; docs/export-format.md describes each kind.
 * Every key is the device's key in the newer scan, or in the older one if it is only there.
 */
export type Change = { deviceKey: string } & (
  | { kind: 'nodeAdded' | 'nodeRemoved' | 'stoppedAnswering' | 'startedAnswering' }
  | { kind: 'leaderChanged'; olderLeaderKey: string }
  | { kind: 'roleChanged'; olderRole: DeviceRole; newerRole: DeviceRole }
  | { kind: 'parentChanged'; olderParentKey: string; newerParentKey: string }
  | { kind: 'linkQualityChanged'; peerKey: string; olderQuality: number; newerQuality: number }
  | { kind: 'batteryDropped'; olderPercent: number; newerPercent: number }
  | { kind: 'faultAdded' | 'faultCleared'; fault: string }
  | ({ kind: 'weakPointAdded' | 'weakPointCleared' } & Pick<WeakPoint, 'reason' | 'peerKey'>)
);
