import { MeshGraph } from '../MeshGraph';
import type { Snapshot } from '../model';
import { diagnoseDevices, type Diagnosis } from './diagnoseDevices';
import type { Findings } from './Findings';
import { findBorderRouterUplinks } from './findLikelyPath';
import { findNetworkNotices, type NetworkNotice } from './findNetworkNotices';
import type { Uplinks } from './findUplinks';
import { listFindings } from './listFindings';

/** A snapshot with everything that screens derive from it. None of it is stored. */
export interface ScanAnalysis {
  snapshot: Snapshot;
  graph: MeshGraph;
  uplinks: Uplinks;
  diagnoses: Map<string, Diagnosis>;
  networkNotices: NetworkNotice[];
  findings: Findings;
}

export function analyzeSnapshot(snapshot: Snapshot): ScanAnalysis {
  const graph = new MeshGraph(snapshot);
  const uplinks = findBorderRouterUplinks(graph);
  const analysis = {
    snapshot,
    graph,
    uplinks,
    diagnoses: diagnoseDevices(graph, uplinks, snapshot.weakPoints),
    networkNotices: findNetworkNotices(snapshot),
  };
  return { ...analysis, findings: listFindings(analysis) };
}
