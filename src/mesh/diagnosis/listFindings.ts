import { partition } from 'es-toolkit/array';
import { getPeerKey } from '../links';
import { sortByName } from '../lists/sortByName';
import type { Link, WeakPoint } from '../model';
import type { ScanAnalysis } from './analyzeSnapshot';
import { type Diagnosis, isNetworkDown } from './diagnoseDevices';
import type { DiagnosisFinding, Findings, WeakPointFinding } from './Findings';
import { findDisconnectedDevices } from './findOutageImpact';

type DiagnosedScan = Omit<ScanAnalysis, 'findings'>;

function isWeakHopOver(diagnosis: Diagnosis | undefined, link: Link | undefined): boolean {
  return diagnosis?.cause === 'weakHop' && diagnosis.hop.link === link;
}

function createWeakPointFinding(analysis: DiagnosedScan, weakPoint: WeakPoint): WeakPointFinding {
  const { graph, uplinks, diagnoses } = analysis;
  const finding: WeakPointFinding = {
    kind: 'weakPoint',
    weakPoint,
    device: graph.getDevice(weakPoint.deviceKey),
    peer: graph.findDevice(weakPoint.peerKey) ?? null,
    affectedDevices: [],
    dependentCount: 0,
  };
  const link = graph.findLink(weakPoint.deviceKey, weakPoint.peerKey);
  if (!link || weakPoint.isRedundant) return finding;

  const device = graph.getDevice(uplinks.get(link.toKey) === link ? link.toKey : link.fromKey);
  return {
    ...finding,
    device,
    peer: graph.getDevice(getPeerKey(link, device.deviceKey)),
    affectedDevices: sortByName(
      graph.devices.filter(({ deviceKey }) => isWeakHopOver(diagnoses.get(deviceKey), link)),
    ),
    dependentCount: findDisconnectedDevices(graph, device, (other) => other === link)?.length ?? 0,
  };
}

/** Gives each weak hop one finding, on the device where the hop starts. */
function createDiagnosisFindings(
  diagnosedDevices: Pick<DiagnosisFinding, 'device' | 'diagnosis'>[],
): DiagnosisFinding[] {
  const findingsByKey = new Map<string, DiagnosisFinding>();
  for (const { device, diagnosis } of diagnosedDevices) {
    const subject = diagnosis.cause === 'weakHop' ? diagnosis.hop.source : device;
    const finding = findingsByKey.get(subject.deviceKey) ?? {
      kind: 'diagnosis',
      device: subject,
      diagnosis,
      affectedDevices: [],
    };
    if (device !== subject) finding.affectedDevices.push(device);
    findingsByKey.set(subject.deviceKey, finding);
  }
  return [...findingsByKey.values()];
}

/** Lists what may be wrong in a home, with each weak hop and error rate mentioned once. */
export function listFindings(analysis: DiagnosedScan): Findings {
  const { snapshot, graph, diagnoses, networkNotices } = analysis;
  const devices = sortByName(snapshot.devices);
  const [redundantWeakPoints, weakPoints] = partition(
    snapshot.weakPoints,
    ({ isRedundant }) => isRedundant,
  );
  const weakLinks = weakPoints.map(({ deviceKey, peerKey }) => graph.findLink(deviceKey, peerKey));
  const isListed = (diagnosis: Diagnosis): boolean =>
    diagnosis.cause !== 'asleep' &&
    diagnosis.cause !== 'highErrorRate' &&
    !weakLinks.some((link) => isWeakHopOver(diagnosis, link));
  const diagnosedDevices = devices.flatMap((device) => {
    const diagnosis = diagnoses.get(device.deviceKey);
    return diagnosis && isListed(diagnosis) ? { device, diagnosis } : [];
  });
  const [answered, unanswered] = partition(diagnosedDevices, ({ device }) => device.reachable);
  const createFinding = (weakPoint: WeakPoint): WeakPointFinding =>
    createWeakPointFinding(analysis, weakPoint);

  return {
    isNetworkDown: isNetworkDown(devices),
    splitNetworks: networkNotices.filter(({ kind }) => kind === 'split'),
    unanswered: createDiagnosisFindings(unanswered),
    weakPoints: weakPoints.map(createFinding),
    faults: devices
      .filter(({ activeFaults }) => activeFaults.length > 0)
      .map((device) => ({ kind: 'fault', device })),
    unreliable: createDiagnosisFindings(answered),
    redundantWeakPoints: redundantWeakPoints.map(createFinding),
  };
}
