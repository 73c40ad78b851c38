import { createAiPayload } from '../../src/mesh/aiPayload/createAiPayload';
import { compareSnapshots } from '../../src/mesh/comparison/compareSnapshots';
import { createExport } from '../../src/mesh/createExport';
import type { Snapshot } from '../../src/mesh/model';
import { describeLayout } from './describeLayout';

type ReplayFormat = (snapshot: Snapshot, previous: Snapshot | undefined) => unknown;

function compareWithPrevious(snapshot: Snapshot, previous: Snapshot | undefined): unknown {
  if (!previous) throw new Error('--format comparison requires --previous CAPTURE');
  return compareSnapshots(previous, snapshot);
}

export const REPLAY_FORMATS = new Map<string, ReplayFormat>([
  ['export', createExport],
  ['layout', (snapshot) => describeLayout(snapshot)],
  ['comparison', compareWithPrevious],
  ['ai-payload', (snapshot) => createAiPayload(snapshot, { includeNames: false })],
]);
