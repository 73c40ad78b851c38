import { type AttributeMap, parseAttributePath } from '../../src/matter/attributes';
import { decodeText } from '../../src/matter/decodeValue';
import type { Accessory } from '../../src/mesh/readings';
import type { ReadPath } from '../../src/services/home/HomeTransport';
import type { CaptureAccessory } from '../homes/Capture';

/** One accessory of a capture, with attribute state of its own. */
export class FakeAccessory {
  readonly status: CaptureAccessory['status'];
  readonly listing: Accessory;
  private readonly attributes: AttributeMap;

  constructor({ id, name, room, status, attributes, homeDetails }: CaptureAccessory) {
    const homeName = homeDetails?.homeName ?? 'My Home';
    this.status = status;
    this.attributes = { ...attributes };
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

  readAttributes({ endpointId, clusterId, attributeId }: ReadPath): AttributeMap {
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
