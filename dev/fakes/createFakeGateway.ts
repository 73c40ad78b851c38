import type { Setting } from '../../src/matter/settings/Setting';
import { createHomeGateway, type HomeGateway } from '../../src/services/home/createHomeGateway';
import type { HomeTransport } from '../../src/services/home/HomeTransport';

const LIMITED_ACCESSORY_ID = 'bedroom-lamp';
const TRANSITION_TIME_ATTRIBUTE = '1/8/16';

/** 0 to 100 s, in the attribute's unit of 0.1 s. */
const TRANSITION_TIME_LIMITS = { minimum: 0, maximum: 1000 };

function limitTransitionTime(setting: Setting): Setting {
  const { attribute, control } = setting;
  if (attribute !== TRANSITION_TIME_ATTRIBUTE || control.type !== 'number') return setting;
  return { ...setting, control: { ...control, limits: TRANSITION_TIME_LIMITS } };
}

/**
 * The production gateway, except that one demo lamp has a maximum transition time. Matter has no
 * attribute for that limit, so the fake transport cannot supply it.
 */
export function createFakeGateway(transport: HomeTransport): HomeGateway {
  const gateway = createHomeGateway(transport);
  return {
    ...gateway,
    readSettings: async (accessoryId) => {
      const settings = await gateway.readSettings(accessoryId);
      return accessoryId === LIMITED_ACCESSORY_ID ? settings.map(limitTransitionTime) : settings;
    },
  };
}
