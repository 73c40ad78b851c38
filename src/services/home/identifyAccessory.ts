import { Cluster } from '../../matter/clusters';
import { findIdentifyTarget, type IdentifyIndicator } from '../../matter/findIdentifyTarget';
import { MatterStatus } from '../../matter/statusCodes';
import { type Accessory, isMatterNode } from '../../mesh/readings';
import { applyTimeout } from './applyTimeout';
import { createNodeClient } from './createNodeClient';
import { HomeError } from './HomeError';
import type { HomeTransport } from './HomeTransport';

const IDENTIFY_COMMAND_ID = 0x00;
const IDENTIFY_TIME_FIELD = 0;

/** Prefers Matter's Identify, because the home system's takes no duration and no endpoint. */
export async function identifyAccessory(
  transport: HomeTransport,
  accessory: Accessory,
  durationSec: number,
): Promise<IdentifyIndicator> {
  const accessoryId = accessory.id;
  const node = createNodeClient(transport, accessoryId);
  const target = isMatterNode(accessory)
    ? findIdentifyTarget(await node.readClusters([Cluster.descriptor, Cluster.identify]))
    : null;
  if (target) {
    const { endpointId, indicator } = target;
    await node.invokeCommand(
      { endpointId, clusterId: Cluster.identify, commandId: IDENTIFY_COMMAND_ID },
      { [IDENTIFY_TIME_FIELD]: { type: 'unsigned', value: durationSec } },
    );
    return indicator;
  }
  if (!accessory.supportsIdentify) {
    throw new HomeError('refused', `Identify is not supported: accessoryId=${accessoryId}`, {
      matterStatus: MatterStatus.unsupportedCluster,
    });
  }
  await applyTimeout(transport.identifyAccessory(accessoryId), 'identifyAccessory', accessoryId);
  return 'unknown';
}
