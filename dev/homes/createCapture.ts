import { Buffer } from 'buffer/';
import type { AttributeMap } from '../../src/matter/attributes';
import type { BorderRouterService } from '../../src/matter/decodeBorderRouter';
import { getRouterId, isRouterRloc16 } from '../../src/matter/rloc16';
import type { Capture, CaptureAccessory } from './Capture';
import { createTables, encodeUint64 } from './createTables';
import { getScriptedAddress, type MeshScript, type NodeScript } from './MeshScript';

type CompleteScript = Required<MeshScript>;

const RoutingRole = { sleepyEndDevice: 2, router: 5, leader: 6 } as const;
const StateBitmap = { router: '000005b1', leader: '000007b1' } as const;

function getRoutingRole({ rloc16 }: NodeScript, { leaderRloc16 }: CompleteScript): number {
  if (rloc16 === leaderRloc16) return RoutingRole.leader;
  return isRouterRloc16(rloc16) ? RoutingRole.router : RoutingRole.sleepyEndDevice;
}

function createThreadAttributes(node: NodeScript, script: CompleteScript): AttributeMap {
  const { neighborTable, routeTable } = createTables(node, script);
  return {
    '0/53/0': 25, // Channel
    '0/53/1': getRoutingRole(node, script),
    '0/53/2': script.networkName,
    '0/53/4': encodeUint64(script.extPanId),
    '0/53/7': neighborTable,
    '0/53/8': routeTable,
    '0/53/9': script.partitionId,
    '0/53/13': getRouterId(script.leaderRloc16),
  };
}

function createAccessory(node: NodeScript, script: CompleteScript): CaptureAccessory {
  const { name, id = name, room, status = 'ok' } = node;
  const hardwareAddress = Buffer.from(getScriptedAddress(node), 'hex').toString('base64');
  const attributes = {
    '0/51/0': [{ 1: true, 4: hardwareAddress, 6: [], 7: 4 }], // One operational Thread interface
    ...(node.type !== 'hidden' && createThreadAttributes(node, script)),
    ...node.attributes,
  };
  return { id, name, room, status, attributes };
}

function createBorderRouter(node: NodeScript, script: CompleteScript): BorderRouterService {
  const encodeText = (text: string): string => Buffer.from(text).toString('hex');
  return {
    serviceName: node.name,
    txt: {
      xa: getScriptedAddress(node),
      xp: script.extPanId,
      pt: script.partitionId.toString(16).padStart(8, '0'),
      sb: node.rloc16 === script.leaderRloc16 ? StateBitmap.leader : StateBitmap.router,
      nn: encodeText(script.networkName),
      vn: encodeText('Example'),
      mn: encodeText('Example Hub'),
      tv: encodeText('1.4.0'),
    },
  };
}

export function createCapture(script: MeshScript): Capture {
  const completeScript: CompleteScript = {
    routerLinks: [],
    leaderRloc16: script.nodes[0]?.rloc16 ?? 0,
    networkName: 'Home-4f2a',
    extPanId: 'd4b1f03a77c24f2a',
    partitionId: 1_407_424_425,
    ...script,
  };
  return {
    accessories: script.nodes
      .filter(({ type }) => type !== 'foreign' && type !== 'borderRouter')
      .map((node) => createAccessory(node, completeScript)),
    borderRouters: script.nodes
      .filter(({ type }) => type === 'borderRouter')
      .map((node) => createBorderRouter(node, completeScript)),
  };
}
