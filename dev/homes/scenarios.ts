import { mapValues } from 'es-toolkit/object';
import type { DeviceKind } from '../../src/matter/deviceKinds';
import { MAX_NICKNAME_LENGTH } from '../../src/mesh/nicknames';
import { type Capture, captureSchema, mapAccessories, mergeCaptures } from './Capture';
import {
  assignHome,
  createDemoHome,
  createEarlierDemoHome,
  createLaterDemoHome,
} from './createDemoHome';
import { createFamilyHomeCopies } from './createFamilyHomeCopies';
import { SIMULATED_CAPTURES } from './simulatedCaptures';

/** Simulated captures have no device types, so the fake home system goes by a word of the name. */
const DEVICE_KINDS_BY_KEYWORD: [string, DeviceKind][] = [
  ['plug', 'plug'],
  ['switch', 'switch'],
  ['light', 'light'],
  ['lamp', 'light'],
  ['button', 'button'],
  ['blind', 'windowCovering'],
  ['leak', 'leakSensor'],
  ['motion', 'motionSensor'],
  ['thermometer', 'climateSensor'],
  ['sensor', 'contactSensor'],
];

/** Longest first. */
const NAME_SUFFIXES = [
  'behind the north bay window',
  'under the north window',
  'by the bay window',
  'by the stairs',
  'upstairs',
];

function loadSimulatedHome(name: string): Capture {
  return mapAccessories(captureSchema.parse(SIMULATED_CAPTURES[name]), (accessory) => {
    const match = DEVICE_KINDS_BY_KEYWORD.find(([keyword]) => accessory.name.includes(keyword));
    return { homeDetails: { deviceKind: match?.[1] ?? null } };
  });
}

/** Makes each record advertise another address than its radio's and no role, as some hubs do. */
function obscureBorderRouters(capture: Capture): Capture {
  const borderRouters = capture.borderRouters.map(({ serviceName, txt }, index) => ({
    serviceName,
    txt: { ...txt, xa: `0a0000000000000${index}`, sb: '000001b1' },
  }));
  return { ...capture, borderRouters };
}

function lengthenNames(capture: Capture): Capture {
  const renamed = mapAccessories(capture, ({ name }) => ({
    name:
      NAME_SUFFIXES.map((suffix) => `${name} ${suffix}`).find(
        ({ length }) => length <= MAX_NICKNAME_LENGTH,
      ) ?? name,
  }));
  return assignHome(renamed, 'The old farmhouse at the end of the lane');
}

function removeThreadAccessories({ accessories }: Capture): Capture {
  const isKept = ({ homeDetails }: Capture['accessories'][number]): boolean =>
    homeDetails?.isMatter === false;
  return { accessories: accessories.filter(isKept), borderRouters: [] };
}

/** The homes that the dev app can serve, by name. */
export const SCENARIOS: Record<string, () => Capture> = {
  demo: createDemoHome,
  'demo-earlier': createEarlierDemoHome,
  'demo-later': createLaterDemoHome,
  ...mapValues(SIMULATED_CAPTURES, (_capture, name) => () => loadSimulatedHome(name)),
  'unmatched-border-routers': () => obscureBorderRouters(createDemoHome()),
  'long-names': () => lengthenNames(loadSimulatedHome('large')),
  'ten-networks': () => createFamilyHomeCopies(10),
  'two-homes': () =>
    mergeCaptures(
      createDemoHome(),
      assignHome(loadSimulatedHome('five-accessories'), 'Lake cabin'),
    ),
  'none-answered': () => mapAccessories(createDemoHome(), () => ({ status: 'timeout' })),
  'no-thread': () => removeThreadAccessories(createDemoHome()),
  'no-accessories': () => ({ accessories: [], borderRouters: [] }),
};

export function createScenario(name: string): Capture {
  const createCapture = SCENARIOS[name];
  if (!createCapture) throw new Error(`Unknown scenario: name=${name}`);
  return createCapture();
}
