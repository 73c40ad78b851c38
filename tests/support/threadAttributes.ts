import { encodeUint64 } from '../../dev/homes/createTables';
import { getScriptedAddress } from '../../dev/homes/MeshScript';

export function encodeOctets(hex) {
  return Buffer.from(hex, 'hex').toString('base64');
}

/** The NetworkInterfaces attribute of a node with one Thread interface. */
export function createInterfaces({ hardwareAddress = '', ipv6Addresses = [] }) {
  return [{ 1: true, 4: encodeOctets(hardwareAddress), 6: ipv6Addresses.map(encodeOctets), 7: 4 }];
}

export function createLocatorAddress(locatorHex) {
  return `fd000db800a00000000000fffe00${locatorHex}`;
}

function encodeAddress(name) {
  return name ? encodeUint64(getScriptedAddress({ name })) : 0;
}

/** A NeighborTable row for the scripted node called `name`. */
export function createNeighborRow({ name, rloc16, ageSec = 1, lqi = 3 }) {
  return { 0: encodeAddress(name), 1: ageSec, 2: rloc16, 5: lqi };
}

/** A RouteTable row. Without `name` its address is zero. */
export function createRouteRow({
  name = '',
  rloc16,
  nextHop = 63,
  ageSec = 0,
  lqi = 0,
  isLinked = false,
}) {
  return {
    0: encodeAddress(name),
    1: rloc16,
    3: nextHop,
    5: lqi,
    6: lqi,
    7: ageSec,
    8: true,
    9: isLinked,
  };
}
