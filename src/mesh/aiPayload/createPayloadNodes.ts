import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { round } from 'es-toolkit/math';
import { formatRloc16 } from '../../matter/rloc16';
import { getDisplayName, isRouter } from '../devices';
import { analyzeSnapshot } from '../diagnosis/analyzeSnapshot';
import type { DeviceSnapshot, LastKnownState, Snapshot } from '../model';
import {
  type AiPayloadOptions,
  DEVICE_FIELDS,
  LAST_KNOWN_FIELDS,
  type PayloadLastKnown,
  type PayloadNode,
  READ_ERROR_CODES,
} from './AiPayload';
import type { AliasIndex } from './AliasIndex';
import { createTableConverter } from './createTableConverter';
import { pickKnownFields } from './pickKnownFields';

const ERROR_RATE_DECIMAL_COUNT = 4;
const FAULT_CODE_PATTERN = /^(hardware|radio|network):\w+$/;

/** Omits a name that contains the device's address, as the default "Child 0x1049" does. */
function getNameFields(device: DeviceSnapshot): Partial<PayloadNode> {
  const { rloc16, extAddress, room } = device;
  const name = getDisplayName(device);
  const hasAddress = [extAddress, rloc16 === null ? null : formatRloc16(rloc16)].some(
    (address) => address !== null && name.toLowerCase().includes(address.toLowerCase()),
  );
  return { name: hasAddress ? undefined : name, room: room ?? undefined };
}

/** The schema types `activeFaults` and `readError` as any string, so both are checked here. */
function getHealthFields(device: DeviceSnapshot): Partial<PayloadNode> {
  const { txErrorRate, activeFaults, reportsFaults, reachable, readError } = device;
  return {
    ...(txErrorRate !== null && { txErrorRate: round(txErrorRate, ERROR_RATE_DECIMAL_COUNT) }),
    ...(reportsFaults && { faults: activeFaults.filter((code) => FAULT_CODE_PATTERN.test(code)) }),
    ...(!reachable && { isUnanswered: true }),
    ...(readError !== null && {
      readError: READ_ERROR_CODES.find((code) => code === readError) ?? 'failed',
    }),
  };
}

export function createPayloadNodes(
  snapshot: Snapshot,
  aliases: AliasIndex,
  { includeNames }: AiPayloadOptions,
): PayloadNode[] {
  const { scan, partitions, devices } = snapshot;
  const { graph, diagnoses } = analyzeSnapshot(snapshot);
  const convertTables = createTableConverter(snapshot, aliases);

  function convertLastKnownState(state: LastKnownState): PayloadLastKnown {
    return {
      ageSec: differenceInSeconds(scan.startedAt, state.readAt),
      parent: aliases.findNodeAlias(state.parentKey),
      ...pickKnownFields(state, LAST_KNOWN_FIELDS),
    };
  }

  return devices.map((device) => {
    const { deviceKey, isBorderRouter, parentKey, lastKnownState } = device;
    const partition = graph.findPartition(device);
    return {
      id: aliases.getNodeAlias(deviceKey),
      ...(includeNames && getNameFields(device)),
      ...pickKnownFields(device, DEVICE_FIELDS),
      ...(isBorderRouter && { isBorderRouter }),
      ...(partition && { partition: partitions.indexOf(partition) + 1 }),
      parent: aliases.findNodeAlias(parentKey),
      ...(isRouter(device) && { childCount: graph.listChildren(deviceKey).length }),
      ...getHealthFields(device),
      likelyCause: diagnoses.get(deviceKey)?.cause,
      ...(lastKnownState && { lastKnown: convertLastKnownState(lastKnownState) }),
      ...convertTables(device),
    };
  });
}
