import { type AttributeMap, getRootCluster, indexClusters } from './attributes';
import { Cluster } from './clusters';
import { type Battery, decodeBattery } from './decodeBattery';
import { decodeDescriptor, type Descriptor } from './decodeDescriptor';
import { decodeFaults, type Faults } from './decodeFaults';
import {
  decodeInterfaceType,
  decodeThreadAddresses,
  type InterfaceType,
  type ThreadAddresses,
} from './decodeNetworkInterface';
import { decodeThreadDiagnostics, type ThreadDiagnostics } from './decodeThreadDiagnostics';
import { decodeInteger } from './decodeValue';
import { decodeRssi } from './threadTables';

/** Everything that one Matter node reports about itself. */
export interface Diagnostics {
  interfaceType: InterfaceType | null;
  /** Null unless the node is on Thread and exposes its Thread diagnostics. */
  thread: ThreadDiagnostics | null;
  /** Null unless the node is on Thread. */
  addresses: ThreadAddresses | null;
  descriptor: Descriptor;
  battery: Battery | null;
  faults: Faults;
  uptimeSec: number | null;
  rebootCount: number | null;
  idleDurationSec: number | null;
  wifiRssi: number | null;
}

const REBOOT_COUNT_ATTRIBUTE_ID = 0x01;
const UPTIME_ATTRIBUTE_ID = 0x02;
const IDLE_MODE_DURATION_ATTRIBUTE_ID = 0x00;
const WIFI_RSSI_ATTRIBUTE_ID = 0x04;

/** The clusters that `decodeDiagnostics` uses, most important first. */
export const DIAGNOSTIC_CLUSTER_IDS = [
  Cluster.threadDiagnostics,
  Cluster.generalDiagnostics,
  Cluster.descriptor,
  Cluster.powerSource,
  Cluster.networkCommissioning,
  Cluster.icdManagement,
  Cluster.wifiDiagnostics,
];

function hasTopology({ role, partitionId, neighbors }: ThreadDiagnostics): boolean {
  return role !== null || partitionId !== null || (neighbors ?? []).length > 0;
}

export function decodeDiagnostics(attributes: AttributeMap): Diagnostics {
  const clusters = indexClusters(attributes);
  const thread = decodeThreadDiagnostics(clusters);
  // A diagnostics cluster alone proves nothing: firmware includes unused ones, filled with nulls.
  const interfaceType = thread.role ? 'thread' : decodeInterfaceType(clusters);
  const isThread = interfaceType === 'thread';
  const descriptor = decodeDescriptor(clusters);
  const general = getRootCluster(clusters, Cluster.generalDiagnostics);
  const icd = getRootCluster(clusters, Cluster.icdManagement);
  const wifi = getRootCluster(clusters, Cluster.wifiDiagnostics);
  return {
    interfaceType,
    thread: isThread && hasTopology(thread) ? thread : null,
    addresses: isThread ? decodeThreadAddresses(clusters) : null,
    descriptor,
    battery: decodeBattery(clusters, descriptor.bridgedEndpointIds),
    faults: decodeFaults(clusters, thread.faultCodes),
    uptimeSec: decodeInteger(general[UPTIME_ATTRIBUTE_ID]),
    rebootCount: decodeInteger(general[REBOOT_COUNT_ATTRIBUTE_ID]),
    idleDurationSec: decodeInteger(icd[IDLE_MODE_DURATION_ATTRIBUTE_ID]),
    wifiRssi: interfaceType === 'wifi' ? decodeRssi(wifi[WIFI_RSSI_ATTRIBUTE_ID]) : null,
  };
}
