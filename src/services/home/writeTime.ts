import type { TypedFields } from '../../matter/attributes';
import { Cluster, ROOT_ENDPOINT_ID } from '../../matter/clusters';
import { planTimeZone } from '../../matter/time/planTimeZone';
import { Granularity, TimeCommand } from '../../matter/time/timeCluster';
import {
  encodeSetDstOffset,
  encodeSetTimeZone,
  encodeSetUtcTime,
} from '../../matter/time/timeCommands';
import type { NodeClient } from './createNodeClient';
import { getPhoneUtcOffsetSec } from './getPhoneUtcOffsetSec';
import { readTime } from './readTime';

/** The result of the time zone write after the node accepted the time. */
export type TimeZoneOutcome = 'applied' | 'failed' | 'unsupported';

function invokeTimeCommand(
  node: NodeClient,
  commandId: number,
  fields: TypedFields,
): Promise<void> {
  const path = { endpointId: ROOT_ENDPOINT_ID, clusterId: Cluster.timeSynchronization, commandId };
  return node.invokeCommand(path, fields);
}

/** SetTimeZone clears the DST list, so SetDSTOffset has to follow it. */
async function writeTimeZone(node: NodeClient, maxDstEntryCount: number): Promise<void> {
  const plan = planTimeZone(getPhoneUtcOffsetSec, Date.now(), maxDstEntryCount);
  const zoneName = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zoneFields = encodeSetTimeZone(plan.zoneOffsetSec, zoneName);
  await invokeTimeCommand(node, TimeCommand.setTimeZone, zoneFields);
  await invokeTimeCommand(node, TimeCommand.setDstOffset, encodeSetDstOffset(plan.dstPeriods));
}

/** `utc` is the time at the call. It is advanced by the duration of the read that comes first. */
export async function writeTime(node: NodeClient, utc: Date): Promise<TimeZoneOutcome> {
  const calledAtMs = Date.now();
  const clock = await readTime(node);
  const unixMs = utc.getTime() + (Date.now() - calledAtMs);
  const fields = encodeSetUtcTime(unixMs, clock?.granularity ?? Granularity.none);
  await invokeTimeCommand(node, TimeCommand.setUtcTime, fields);
  if (!clock?.timeZone) return 'unsupported';
  try {
    await writeTimeZone(node, clock.timeZone.maxDstEntryCount);
    return 'applied';
  } catch {
    return 'failed';
  }
}
