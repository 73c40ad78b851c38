import type { HomeTransport } from '../HomeTransport';
import { browseBorderRouters } from './browseBorderRouters';
import { encodeDataValue } from './dataValues';
import type { HomeGatewayModule, MatterResponse } from './HomeGatewayModule';
import { listAccessories } from './listAccessories';
import { readAttributes } from './readAttributes';
import { throwHomeError } from './throwHomeError';

/** A refusal can be the error of the whole call or of one entry. */
async function requireSuccess(call: Promise<Partial<MatterResponse>>): Promise<void> {
  const response = await call.catch(throwHomeError);
  const error = response.error ?? response.entries?.find((entry) => entry.error)?.error;
  if (error) throwHomeError(error);
}

export function createModuleTransport(nativeModule: HomeGatewayModule): HomeTransport {
  return {
    listAccessories: () => listAccessories(nativeModule),
    readAttributes: (accessoryId, path) => readAttributes(nativeModule, accessoryId, path),
    writeAttribute: (accessoryId, path, value) => {
      const dataValueJson = JSON.stringify(encodeDataValue(value));
      return requireSuccess(nativeModule.writeAttribute({ accessoryId, ...path, dataValueJson }));
    },
    invokeCommand: (accessoryId, path, fields) => {
      const dataValueJson = JSON.stringify(encodeDataValue({ type: 'structure', value: fields }));
      return requireSuccess(nativeModule.invokeCommand({ accessoryId, ...path, dataValueJson }));
    },
    identifyAccessory: (accessoryId) => requireSuccess(nativeModule.identifyAccessory(accessoryId)),
    hasWifiInterface: () => nativeModule.hasWifiInterface().catch(throwHomeError),
    browseBorderRouters: (durationMs) => browseBorderRouters(nativeModule, durationMs),
  };
}
