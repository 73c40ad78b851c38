import type { AttributeMap } from '../../src/matter/attributes';
import {
  createBattery,
  createCounterAttributes,
  createNodeAttributes,
  DeviceTypeId,
  SECONDS_PER_DAY,
} from './demoAttributes';
import { DEMO_SETTINGS } from './demoSettings';
import type { NodeScript } from './MeshScript';

const PRODUCTS = {
  plug: createNodeAttributes(DeviceTypeId.plug, 'Smart Plug'),
  light: createNodeAttributes(DeviceTypeId.colorTemperatureLight, 'Tunable Bulb'),
  switch: createNodeAttributes(DeviceTypeId.dimmerSwitch, 'Wall Dimmer'),
  contact: createNodeAttributes(DeviceTypeId.contactSensor, 'Contact Sensor'),
  motion: createNodeAttributes(DeviceTypeId.occupancySensor, 'Motion Sensor'),
  climate: createNodeAttributes(DeviceTypeId.temperatureSensor, 'Climate Sensor'),
  leak: createNodeAttributes(DeviceTypeId.leakDetector, 'Leak Sensor'),
  smoke: createNodeAttributes(DeviceTypeId.smokeAlarm, 'Smoke Alarm'),
  button: createNodeAttributes(DeviceTypeId.genericSwitch, 'Button'),
  blind: createNodeAttributes(DeviceTypeId.windowCovering, 'Roller Blind'),
  radiator: createNodeAttributes(DeviceTypeId.thermostat, 'Radiator Valve'),
  lock: createNodeAttributes(DeviceTypeId.doorLock, 'Door Lock'),
};

export function createDemoNode(
  name: string,
  room: string,
  rloc16: number,
  product: keyof typeof PRODUCTS,
  extraAttributes: AttributeMap = {},
): NodeScript {
  const counters = createCounterAttributes(180_000 + rloc16, rloc16 % 900);
  const attributes = {
    ...PRODUCTS[product],
    ...counters,
    ...DEMO_SETTINGS[name],
    ...extraAttributes,
  };
  return { id: name.toLowerCase().replaceAll(' ', '-'), name, room, rloc16, attributes };
}

export const DEMO_NODES: NodeScript[] = [
  { name: 'Living room hub', rloc16: 0x3800, type: 'borderRouter' },
  createDemoNode('Patio door', 'Living room', 0x3801, 'contact', createBattery(81, 'CR2032')),
  createDemoNode('Sofa button', 'Living room', 0x3802, 'button', createBattery(64, 'CR2032')),
  createDemoNode('Smoke alarm', 'Living room', 0x3803, 'smoke', createBattery(93, 'CR123A')),

  { name: 'Office speaker', rloc16: 0x5c00, type: 'borderRouter' },
  createDemoNode('Office blind', 'Office', 0x5c01, 'blind', createBattery(88, 'Rechargeable')),
  createDemoNode('Office window', 'Office', 0x5c02, 'contact', createBattery(77, 'CR2032')),

  createDemoNode('Kitchen plug', 'Kitchen', 0x1000, 'plug'),
  createDemoNode('Kitchen climate', 'Kitchen', 0x1001, 'climate', createBattery(96, 'CR2032')),
  createDemoNode('Back door', 'Kitchen', 0x1002, 'contact', {
    ...createBattery(58, 'CR2032'),
    '0/51/2': 9 * SECONDS_PER_DAY,
    '0/53/21': 47, // ParentChangeCount
  }),
  { name: 'Child 0x1049', rloc16: 0x1049, type: 'foreign' },

  createDemoNode('Hall light', 'Hall', 0x2400, 'light'),
  createDemoNode('Hall motion', 'Hall', 0x2401, 'motion', createBattery(15, 'CR2450')),
  {
    ...createDemoNode('Front door lock', 'Hall', 0x2402, 'lock', createBattery(72, 'Rechargeable')),
    type: 'hidden',
  },

  createDemoNode('Bedroom lamp', 'Bedroom', 0x7000, 'light'),
  createDemoNode('Bedroom radiator', 'Bedroom', 0x7001, 'radiator', {
    ...createBattery(50, '2 × AA'),
    '0/51/5': [2], // Hardware fault: sensor
  }),
  createDemoNode('Bedside button', 'Bedroom', 0x7002, 'button'),

  createDemoNode('Stairs switch', 'Stairs', 0x8800, 'switch'),
  createDemoNode('Landing motion', 'Stairs', 0x8801, 'motion', createBattery(69, 'CR2450')),

  createDemoNode('Garage plug', 'Garage', 0xb400, 'plug'),
  {
    ...createDemoNode(
      'Garage door sensor',
      'Garage',
      0xb401,
      'contact',
      createBattery(38, '2 × AAA'),
    ),
    parentQuality: 2,
  },
  createDemoNode('Side gate', 'Garden', 0xb402, 'contact', createBattery(84, 'CR2032')),
  createDemoNode('Freezer sensor', 'Garage', 0xb403, 'climate', createBattery(90, 'CR2450')),
  { name: 'Child 0xB404', rloc16: 0xb404, type: 'foreign' },
];
