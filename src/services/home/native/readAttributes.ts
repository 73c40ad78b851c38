import { type AttributeMap, formatAttributePath } from '../../../matter/attributes';
import { Cluster, ROOT_ENDPOINT_ID } from '../../../matter/clusters';
import { decodeInteger, decodeList } from '../../../matter/decodeValue';
import { MatterStatus } from '../../../matter/statusCodes';
import type { ReadPath } from '../HomeTransport';
import { decodeDataValue } from './dataValues';
import type { HomeGatewayModule, MatterEntry } from './HomeGatewayModule';
import { throwHomeError } from './throwHomeError';

const ABSENT_PATH_STATUSES: (number | undefined)[] = [
  MatterStatus.unsupportedEndpoint,
  MatterStatus.unsupportedCluster,
  MatterStatus.unsupportedAttribute,
];

const ATTRIBUTE_LIST_ATTRIBUTE_ID = 0xfffb;

/** The root endpoint's PartsList names every other endpoint of the node. */
const PARTS_LIST_PATH = {
  endpointId: ROOT_ENDPOINT_ID,
  clusterId: Cluster.descriptor,
  attributeId: 0x03,
};

type PathReader = (path: ReadPath) => Promise<AttributeMap>;

function decodeEntries(entries: MatterEntry[]): AttributeMap {
  const attributes: AttributeMap = {};
  for (const { path, data } of entries) {
    if (path && data) attributes[formatAttributePath(path)] = decodeDataValue(data);
  }
  return attributes;
}

async function readIdList(readPath: PathReader, path: Required<ReadPath>): Promise<number[]> {
  const attributes = await readPath(path);
  return decodeList(attributes[formatAttributePath(path)], decodeInteger) ?? [];
}

/** Replaces the first wildcard of `path` with each ID that the accessory lists for it. */
async function expandWildcard(readPath: PathReader, path: ReadPath): Promise<ReadPath[]> {
  const { endpointId, clusterId } = path;
  if (endpointId === undefined) {
    const endpointIds = [ROOT_ENDPOINT_ID, ...(await readIdList(readPath, PARTS_LIST_PATH))];
    return endpointIds.map((id) => ({ ...path, endpointId: id }));
  }
  const listPath = { endpointId, clusterId, attributeId: ATTRIBUTE_LIST_ATTRIBUTE_ID };
  return (await readIdList(readPath, listPath)).map((id) => ({ ...path, attributeId: id }));
}

/**
 * Apple does not document which wildcards its home daemon serves, so a wildcard read that fails
 * for no stated reason is repeated as narrower reads.
 */
export function readAttributes(
  nativeModule: HomeGatewayModule,
  accessoryId: string,
  requestedPath: ReadPath,
): Promise<AttributeMap> {
  async function readNarrowerPaths(path: ReadPath): Promise<AttributeMap> {
    const attributes: AttributeMap = {};
    for (const narrowerPath of await expandWildcard(readPath, path)) {
      Object.assign(attributes, await readPath(narrowerPath));
    }
    return attributes;
  }

  async function readPath(path: ReadPath): Promise<AttributeMap> {
    const request = { accessoryId, ...path };
    const { entries, error } = await nativeModule.readAttributes(request).catch(throwHomeError);
    if (!error) return decodeEntries(entries);

    if (ABSENT_PATH_STATUSES.includes(error.matterStatus)) return {};
    const hasWildcard = path.endpointId === undefined || path.attributeId === undefined;
    if (hasWildcard && error.code === 'failed') return readNarrowerPaths(path);
    return throwHomeError(error);
  }

  return readPath(requestedPath);
}
