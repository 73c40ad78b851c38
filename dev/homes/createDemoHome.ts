import { type Capture, type CaptureAccessory, mapAccessories } from './Capture';
import { createCapture } from './createCapture';
import { createBattery, createNodeAttributes, DeviceTypeId } from './demoAttributes';
import { createDemoNode, DEMO_NODES } from './demoNodes';
import type { NodeScript, RouterLinkScript } from './MeshScript';

const ROUTER_LINKS: RouterLinkScript[] = [
  [0x3800, 0x1000, 3],
  [0x3800, 0x5c00, 3],
  [0x3800, 0x2400, 3],
  [0x3800, 0x8800, 2],
  [0x3800, 0x7000, 2],
  [0x5c00, 0x7000, 3],
  [0x1000, 0x2400, 2],
  [0x2400, 0x8800, 2],
  [0x7000, 0x8800, 2, 3],
  [0x8800, 0xb400, 1],
];

const ACCESSORIES_OFF_THREAD: CaptureAccessory[] = [
  {
    id: 'air-purifier',
    name: 'Air purifier',
    room: 'Office',
    status: 'ok',
    attributes: {
      ...createNodeAttributes(DeviceTypeId.airPurifier, 'Air Purifier'),
      '0/51/0': [{ 1: true, 7: 1 }], // One operational Wi-Fi interface
      '0/54/4': -61,
    },
  },
  {
    id: 'porch-camera',
    name: 'Porch camera',
    room: 'Porch',
    status: 'ok',
    attributes: { '0/40/1': 'Example', '0/40/3': 'Outdoor Camera' },
    homeDetails: {
      isMatter: false,
      deviceKind: 'camera',
      supportsIdentify: true,
      hasBattery: true,
      batteryPercent: 44,
    },
  },
  {
    id: 'television',
    name: 'Television',
    room: 'Living room',
    status: 'ok',
    attributes: { '0/40/1': 'Example', '0/40/3': 'Smart TV' },
    homeDetails: { isMatter: false, deviceKind: 'television' },
  },
  {
    id: 'garden-lights',
    name: 'Garden lights',
    room: 'Garden',
    status: 'ok',
    attributes: { '0/40/1': 'Example', '0/40/3': 'Path Lights' },
    homeDetails: { isBridged: true, deviceKind: 'light', supportsIdentify: true },
  },
];

function createLeakSensor(batteryPercent: number): NodeScript {
  return createDemoNode(
    'Leak sensor',
    'Basement',
    0x8802,
    'leak',
    createBattery(batteryPercent, 'CR2032'),
  );
}

export function assignHome(capture: Capture, homeName: string): Capture {
  return mapAccessories(capture, ({ homeDetails }) => ({
    homeDetails: { ...homeDetails, homeName },
  }));
}

function createHome(
  nodes: NodeScript[],
  routerLinks: RouterLinkScript[],
  detachedAccessories: CaptureAccessory[] = [],
): Capture {
  const { accessories, borderRouters } = createCapture({ nodes, routerLinks });
  const allAccessories = [...detachedAccessories, ...accessories, ...ACCESSORIES_OFF_THREAD];
  return assignHome({ accessories: allAccessories, borderRouters }, 'Maple Street');
}

/** The demo home while the leak sensor still answered, on a nearly empty battery. */
export function createEarlierDemoHome(): Capture {
  return createHome([...DEMO_NODES, createLeakSensor(6)], ROUTER_LINKS);
}

/** A home with a hub router behind a weak link, a fault, a low battery and an unresponsive sensor. */
export function createDemoHome(): Capture {
  return createHome(DEMO_NODES, ROUTER_LINKS, [
    {
      id: 'leak-sensor',
      name: 'Leak sensor',
      room: 'Basement',
      status: 'timeout',
      attributes: {},
      homeDetails: { deviceKind: 'leakSensor' },
    },
  ]);
}

/** The demo home after a router was added near the garage and the leak sensor got a new battery. */
export function createLaterDemoHome(): Capture {
  const changesByName: Record<string, Partial<NodeScript>> = {
    'Garage door sensor': { rloc16: 0xc801, parentQuality: 3 },
    'Side gate': { rloc16: 0xc802 },
    'Hall motion': { attributes: createBattery(4, 'CR2450') },
    'Bedroom radiator': { attributes: { '0/51/5': [] } },
  };
  const nodes = DEMO_NODES.map((node) => {
    const changes = changesByName[node.name];
    return { ...node, ...changes, attributes: { ...node.attributes, ...changes?.attributes } };
  });
  return createHome(
    [...nodes, createLeakSensor(100), createDemoNode('Workshop plug', 'Garage', 0xc800, 'plug')],
    [
      ...ROUTER_LINKS.filter(([, rloc16]) => rloc16 !== 0xb400),
      [0x8800, 0xb400, 2],
      [0x8800, 0xc800, 3],
      [0xb400, 0xc800, 3],
    ],
  );
}
