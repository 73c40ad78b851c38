import { MeshGraph } from '../MeshGraph';
import type { Snapshot } from '../model';
import { diagnoseDevices, type Diagnosis } from './diagnoseDevices';
import { findNetworkNotices, type NetworkNotice } from './findNetworkNotices';
import type { Uplinks } from './findUplinks';
import { findBorderRouterUplinks } from './likelyPaths';

/** A snapshot with everything that screens derive from it. None of it is stored. */
export interface ScanAnalysis {
  snapshot: Snapshot;
  graph: MeshGraph;
  uplinks: Uplinks;
  diagnoses: Map<string, Diagnosis>;
  networkNotices: NetworkNotice[];
}

export function analyzeSnapshot(snapshot: Snapshot): ScanAnalysis {
  const graph = new MeshGraph(snapshot);
  const uplinks = findBorderRouterUplinks(graph);
  return {
    snapshot,
    graph,
    uplinks,
    diagnoses: diagnoseDevices(graph, uplinks, snapshot.weakPoints),
    networkNotices: findNetworkNotices(snapshot),
  };
}
