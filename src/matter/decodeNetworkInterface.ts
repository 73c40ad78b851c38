import { type ClusterIndex, getRootCluster } from './attributes';
import { Cluster, FEATURE_MAP_ATTRIBUTE_ID } from './clusters';
import {
  decodeHexIdentifier,
  decodeList,
  decodeOctets,
  decodeStructList,
  hasBit,
  type Struct,
} from './decodeValue';
import { MAX_RLOC16 } from './rloc16';

export type InterfaceType = 'thread' | 'wifi' | 'ethernet';

/** What a Thread node reveals of its identity outside the Thread diagnostics cluster. */
export interface ThreadAddresses {
  linkLocalExtAddress: string | null;
  hardwareExtAddress: string | null;
  rloc16: number | null;
  meshLocalPrefix: string | null;
  hasLeaderLocator: boolean;
  extPanId: string | null;
}

const NETWORK_INTERFACES_ATTRIBUTE_ID = 0x00;
const NETWORKS_ATTRIBUTE_ID = 0x01;
const InterfaceField = { isOperational: 1, hardwareAddress: 4, ipv6Addresses: 6, type: 7 } as const;
const NetworkField = { networkId: 0, connected: 1 } as const;

const THREAD_TYPE_CODE = 4;

/** In order of precedence, with the InterfaceType code and NetworkCommissioning feature bit. */
const INTERFACE_TYPES: { type: InterfaceType; typeCode: number; featureBit: number }[] = [
  { type: 'thread', typeCode: THREAD_TYPE_CODE, featureBit: 1 },
  { type: 'wifi', typeCode: 1, featureBit: 0 },
  { type: 'ethernet', typeCode: 2, featureBit: 2 },
];

const LINK_LOCAL_PATTERN = /^fe80000000000000[0-9a-f]{16}$/;
const LOCATOR_PATTERN = /^fd[0-9a-f]{14}000000fffe00[0-9a-f]{4}$/;
const PREFIX_HEX_LENGTH = 16;
const LEADER_ANYCAST_LOCATOR = 0xfc00;
const MULTICAST_BIT = 0x01;
const LOCALLY_ADMINISTERED_BIT = 0x02;

function listOperationalInterfaces(clusters: ClusterIndex): Struct[] {
  const attributes = getRootCluster(clusters, Cluster.generalDiagnostics);
  const interfaces = decodeStructList(attributes[NETWORK_INTERFACES_ATTRIBUTE_ID], (entry) =>
    entry[InterfaceField.isOperational] === false ? null : entry,
  );
  return interfaces ?? [];
}

/** The interface list is more reliable than the feature map, which some firmware omits. */
export function decodeInterfaceType(clusters: ClusterIndex): InterfaceType | null {
  const typeCodes = listOperationalInterfaces(clusters).map((entry) => entry[InterfaceField.type]);
  const features = getRootCluster(clusters, Cluster.networkCommissioning)[FEATURE_MAP_ATTRIBUTE_ID];
  const match =
    INTERFACE_TYPES.find(({ typeCode }) => typeCodes.includes(typeCode)) ??
    INTERFACE_TYPES.find(({ featureBit }) => hasBit(features, featureBit));
  return match?.type ?? null;
}

function getFirstByte(hex: string): number {
  return parseInt(hex.slice(0, 2), 16);
}

/** A link-local interface ID is the extended address with the locally administered bit flipped. */
function convertLinkLocalAddress(ipv6Address: string): string {
  const interfaceId = ipv6Address.slice(PREFIX_HEX_LENGTH);
  const firstByte = getFirstByte(interfaceId) ^ LOCALLY_ADMINISTERED_BIT;
  return firstByte.toString(16).padStart(2, '0') + interfaceId.slice(2);
}

/** Some firmware reports its factory EUI-64; an extended address is local and unicast. */
function decodeHardwareExtAddress(value: unknown): string | null {
  const address = decodeHexIdentifier(decodeOctets(value));
  if (address === null) return null;
  const flagBits = getFirstByte(address) & (LOCALLY_ADMINISTERED_BIT | MULTICAST_BIT);
  return flagBits === LOCALLY_ADMINISTERED_BIT ? address : null;
}

/** On Thread, the commissioned NetworkID is the extended PAN ID. */
function decodeCommissionedExtPanId(clusters: ClusterIndex): string | null {
  const networks = getRootCluster(clusters, Cluster.networkCommissioning)[NETWORKS_ATTRIBUTE_ID];
  const extPanIds = decodeStructList(networks, (network) =>
    network[NetworkField.connected] === false
      ? null
      : decodeHexIdentifier(decodeOctets(network[NetworkField.networkId])),
  );
  return extPanIds?.[0] ?? null;
}

export function decodeThreadAddresses(clusters: ClusterIndex): ThreadAddresses {
  const threadInterface =
    listOperationalInterfaces(clusters).find(
      (entry) => entry[InterfaceField.type] === THREAD_TYPE_CODE,
    ) ?? {};
  const addresses = decodeList(threadInterface[InterfaceField.ipv6Addresses], decodeOctets) ?? [];
  const linkLocalAddress = addresses.find((address) => LINK_LOCAL_PATTERN.test(address));
  const locatorAddresses = addresses.filter((address) => LOCATOR_PATTERN.test(address));
  const locators = locatorAddresses.map((address) => parseInt(address.slice(-4), 16));
  return {
    linkLocalExtAddress: linkLocalAddress ? convertLinkLocalAddress(linkLocalAddress) : null,
    hardwareExtAddress: decodeHardwareExtAddress(threadInterface[InterfaceField.hardwareAddress]),
    rloc16: locators.find((locator) => locator <= MAX_RLOC16) ?? null,
    meshLocalPrefix: locatorAddresses[0]?.slice(0, PREFIX_HEX_LENGTH) ?? null,
    hasLeaderLocator: locators.includes(LEADER_ANYCAST_LOCATOR),
    extPanId: decodeCommissionedExtPanId(clusters),
  };
}
