import { mapValues } from 'es-toolkit/object';
import {
  type AttributeMap,
  type AttributePath,
  formatAttributePath,
  getRootCluster,
  indexClusters,
  parseAttributePath,
  type TypedFields,
  type TypedValue,
} from '../../src/matter/attributes';
import { Cluster } from '../../src/matter/clusters';
import { decodeText, type Struct } from '../../src/matter/decodeValue';
import { MatterStatus } from '../../src/matter/statusCodes';
import type { Accessory } from '../../src/mesh/readings';
import type { CommandPath, ReadPath } from '../../src/services/home/HomeTransport';
import type { CaptureAccessory } from '../homes/Capture';
import { createRefusal } from './createRefusal';
import { FakeClock } from './FakeClock';

/** Converts a value as it is sent to the form in which it is read. */
function unwrapValue(typedValue: TypedValue): unknown {
  if (typedValue.type === 'null') return null;
  if (typedValue.type === 'array') return typedValue.value.map(unwrapValue);
  return typedValue.type === 'structure' ? unwrapFields(typedValue.value) : typedValue.value;
}

function unwrapFields(fields: TypedFields): Struct {
  return mapValues(fields, unwrapValue);
}

/** One accessory of a capture, with attribute state of its own. */
export class FakeAccessory {
  readonly status: CaptureAccessory['status'];
  readonly listing: Accessory;
  private readonly attributes: AttributeMap;
  private readonly clock: FakeClock;

  constructor({ id, name, room, status, attributes, homeDetails }: CaptureAccessory) {
    const homeName = homeDetails?.homeName ?? 'My Home';
    this.status = status;
    this.attributes = { ...attributes };
    const clusterId = Cluster.timeSynchronization;
    const timeClusters = indexClusters(this.selectAttributes({ clusterId }));
    this.clock = new FakeClock(getRootCluster(timeClusters, clusterId));
    this.listing = {
      id,
      homeId: homeName,
      homeName,
      name,
      room: room ?? null,
      isReachable: status !== 'unreachable',
      isMatter: true,
      isBridged: false,
      supportsIdentify: false,
      deviceKind: null,
      // The home system takes these three from the Basic Information cluster.
      manufacturer: decodeText(attributes['0/40/1']),
      model: decodeText(attributes['0/40/3']),
      firmwareVersion: decodeText(attributes['0/40/10']),
      hasBattery: false,
      batteryPercent: null,
      ...homeDetails,
    };
  }

  readAttributes(path: ReadPath): AttributeMap {
    const attributes = this.selectAttributes(path);
    if (path.clusterId !== Cluster.timeSynchronization) return attributes;
    return mapValues(attributes, (_value, key) =>
      this.clock.readAttribute(parseAttributePath(key).attributeId),
    );
  }

  writeAttribute(path: AttributePath, value: TypedValue): void {
    const key = formatAttributePath(path);
    if (!(key in this.attributes)) throw createRefusal(MatterStatus.unsupportedAttribute);
    this.attributes[key] = unwrapValue(value);
  }

  invokeCommand({ endpointId, clusterId, commandId }: CommandPath, fields: TypedFields): void {
    if (Object.keys(this.selectAttributes({ endpointId, clusterId })).length === 0) {
      throw createRefusal(MatterStatus.unsupportedCluster);
    }
    if (clusterId === Cluster.timeSynchronization) {
      this.clock.invokeCommand(commandId, unwrapFields(fields));
    } else if (clusterId === Cluster.identify && commandId === 0) {
      // Identify stores its only field in IdentifyTime, attribute 0.
      this.attributes[`${endpointId}/${clusterId}/0`] = unwrapFields(fields)[0];
    } else {
      throw createRefusal(MatterStatus.unsupportedCommand);
    }
  }

  private selectAttributes({ endpointId, clusterId, attributeId }: ReadPath): AttributeMap {
    const entries = Object.entries(this.attributes).filter(([key]) => {
      const path = parseAttributePath(key);
      return (
        path.clusterId === clusterId &&
        path.endpointId === (endpointId ?? path.endpointId) &&
        path.attributeId === (attributeId ?? path.attributeId)
      );
    });
    return Object.fromEntries(entries);
  }
}
