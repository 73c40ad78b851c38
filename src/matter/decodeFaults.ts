import { uniq } from 'es-toolkit/array';
import { type ClusterIndex, getRootCluster } from './attributes';
import { Cluster } from './clusters';
import { decodeInteger, decodeList } from './decodeValue';

export interface Faults {
  /** Each is `<group>:<name>`, or `<group>:<number>` for a code that Matter does not define. */
  activeFaults: string[];
  /** False for a node without fault lists, which is not the same as having no fault. */
  reportsFaults: boolean;
}

/** The General Diagnostics fault lists. A name's index is its Matter code. */
const FAULT_LISTS = [
  {
    attributeId: 0x05,
    group: 'hardware',
    names: [
      'unspecified',
      'radio',
      'sensor',
      'resettableOverTemperature',
      'nonResettableOverTemperature',
      'powerSource',
      'display',
      'audioOutput',
      'userInterface',
      'nonVolatileMemory',
      'tamperDetected',
    ],
  },
  {
    attributeId: 0x06,
    group: 'radio',
    names: ['unspecified', 'wifi', 'cellular', 'thread', 'nfc', 'bluetooth', 'ethernet'],
  },
  {
    attributeId: 0x07,
    group: 'network',
    names: ['unspecified', 'hardwareFailure', 'networkJammed', 'connectionFailed'],
  },
];

/** The Thread cluster numbers its network faults differently. */
const THREAD_FAULT_NAMES = ['unspecified', 'linkDown', 'hardwareFailure', 'networkJammed'];

function formatFaultCodes(codes: number[] | null, group: string, names: string[]): string[] {
  return (codes ?? []).map((code) => `${group}:${names[code] ?? code}`);
}

export function decodeFaults(clusters: ClusterIndex, threadFaultCodes: number[] | null): Faults {
  const attributes = getRootCluster(clusters, Cluster.generalDiagnostics);
  const lists = FAULT_LISTS.map(({ attributeId, group, names }) => ({
    codes: decodeList(attributes[attributeId], decodeInteger),
    group,
    names,
  }));
  const activeFaults = uniq([
    ...lists.flatMap(({ codes, group, names }) => formatFaultCodes(codes, group, names)),
    ...formatFaultCodes(threadFaultCodes, 'network', THREAD_FAULT_NAMES),
  ]);
  // The reference SDK never fills the Thread list, so an empty one is no evidence of health.
  const reportsFaults = activeFaults.length > 0 || lists.some(({ codes }) => codes !== null);
  return { activeFaults, reportsFaults };
}
