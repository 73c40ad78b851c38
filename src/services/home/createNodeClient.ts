import {
  type AttributeMap,
  type AttributePath,
  type ClusterIndex,
  indexClusters,
  type TypedFields,
  type TypedValue,
} from '../../matter/attributes';
import { applyTimeout } from './applyTimeout';
import type { CommandPath, HomeTransport } from './HomeTransport';

export interface NodeClient {
  /** Reads each cluster on every endpoint, in sequence. */
  readClusters: (clusterIds: number[]) => Promise<ClusterIndex>;
  writeAttribute: (path: AttributePath, value: TypedValue) => Promise<void>;
  invokeCommand: (path: CommandPath, fields: TypedFields) => Promise<void>;
}

/**
 * Sends requests to one Matter node. The timeout is on each request, not on a sequence of them,
 * so that a late answer cannot resume the sequence and write after a failure was reported.
 */
export function createNodeClient(transport: HomeTransport, accessoryId: string): NodeClient {
  return {
    readClusters: async (clusterIds) => {
      const attributes: AttributeMap = {};
      for (const clusterId of clusterIds) {
        const request = transport.readAttributes(accessoryId, { clusterId });
        Object.assign(attributes, await applyTimeout(request, 'readAttributes', accessoryId));
      }
      return indexClusters(attributes);
    },
    writeAttribute: (path, value) => {
      const request = transport.writeAttribute(accessoryId, path, value);
      return applyTimeout(request, 'writeAttribute', accessoryId);
    },
    invokeCommand: (path, fields) => {
      const request = transport.invokeCommand(accessoryId, path, fields);
      return applyTimeout(request, 'invokeCommand', accessoryId);
    },
  };
}
