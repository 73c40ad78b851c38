import { type BorderRouterRecord, decodeBorderRouter } from '../../matter/decodeBorderRouter';
import type { Accessory } from '../../mesh/readings';
import type { HomeTransport } from './HomeTransport';
import { type DiagnosticsResult, readDiagnostics } from './readDiagnostics';

/** Typed access to the home's accessories. Calls reject with `HomeError`. */
export interface HomeGateway {
  listAccessories: () => Promise<Accessory[]>;
  /** Never rejects: a failure is part of the result. */
  readDiagnostics: (accessoryId: string) => Promise<DiagnosticsResult>;
  discoverBorderRouters: () => Promise<BorderRouterRecord[]>;
}

const BROWSE_DURATION_MS = 3000;

export function createHomeGateway(transport: HomeTransport): HomeGateway {
  return {
    listAccessories: () => transport.listAccessories(),
    readDiagnostics: (accessoryId) => readDiagnostics(transport, accessoryId),
    discoverBorderRouters: async () =>
      (await transport.browseBorderRouters(BROWSE_DURATION_MS)).map(decodeBorderRouter),
  };
}
