import { createFakeSettingsStore } from '../../dev/fakes/createFakeSettingsStore';
import { createFakeTransport } from '../../dev/fakes/createFakeTransport';
import { createHomeGateway } from '../../src/services/home/createHomeGateway';

/** Records the calls of `transport` that change an accessory. */
export function spyOnWrites(transport) {
  return {
    writeAttribute: jest.spyOn(transport, 'writeAttribute'),
    invokeCommand: jest.spyOn(transport, 'invokeCommand'),
    identifyAccessory: jest.spyOn(transport, 'identifyAccessory'),
  };
}

/** Creates the production gateway on a fake home whose only accessory has the ID `a1`. */
export function createTestGateway(attributes, { homeDetails, ...fakeSettings } = {}) {
  const accessory = { id: 'a1', name: 'Accessory', status: 'ok', attributes, homeDetails };
  const capture = { accessories: [accessory], borderRouters: [] };
  const settings = createFakeSettingsStore({ capture, ...fakeSettings });
  const transport = createFakeTransport(settings);
  return { gateway: createHomeGateway(transport), settings, ...spyOnWrites(transport) };
}
