import { createExport } from '../../src/mesh/createExport';
import type { Snapshot } from '../../src/mesh/model';
import { describeLayout } from './describeLayout';

export type ReplayFormat = (snapshot: Snapshot, previous: Snapshot | undefined) => unknown;

export const REPLAY_FORMATS = new Map<string, ReplayFormat>([
  ['export', createExport],
  ['layout', (snapshot) => describeLayout(snapshot)],
]);
