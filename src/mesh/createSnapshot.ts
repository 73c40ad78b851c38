import { findWeakPoints } from './findWeakPoints';
import { MeshGraph } from './MeshGraph';
import type { Scan, Snapshot } from './model';
import { hasAnswered } from './readings';
import { buildMesh, type MeshInput } from './topology/buildMesh';

type ScanContext = Pick<
  Scan,
  'homeId' | 'homeName' | 'startedAt' | 'finishedAt' | 'discoveryError'
>;

export function createSnapshot(input: MeshInput, context: ScanContext): Snapshot {
  const { scanId, readings } = input;
  const mesh = buildMesh(input);
  const weakPoints = findWeakPoints(new MeshGraph(mesh));
  const [largestPartition] = mesh.partitions;
  const scan: Scan = {
    id: scanId,
    ...context,
    status: readings.some(({ readError }) => readError !== null) ? 'partial' : 'complete',
    networkName: largestPartition?.networkName ?? null,
    extPanId: largestPartition?.extPanId ?? null,
    leaderRouterId: largestPartition?.leaderRouterId ?? null,
    partitionId: largestPartition?.partitionId ?? null,
    deviceCount: readings.length,
    unansweredCount: readings.filter((reading) => !hasAnswered(reading)).length,
    weakPointCount: weakPoints.length,
    savedToHistory: false,
    aiResultId: null,
  };
  return { scan, ...mesh, weakPoints };
}
