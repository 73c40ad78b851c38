import { uniqBy } from 'es-toolkit/array';
import { getDisplayName } from '../devices';
import type { Mesh } from '../model';

/** Models often capitalize an alias or replace its hyphen with a typographic one. */
const ALIAS_PATTERN = /\b(node|network)[-\u2010-\u2013](\d+)\b/gi;

/**
 * Maps devices and networks to aliases such as `node-7`, and aliases back to names. An alias is a
 * position in the stored scan, so a saved answer needs no table of its own.
 */
export class AliasIndex {
  private readonly aliasesByDeviceKey = new Map<string | null, string>();
  private readonly aliasesByExtPanId = new Map<string | null, string>();
  private readonly namesByAlias = new Map<string, string>();

  constructor({ devices, partitions }: Mesh) {
    devices.forEach((device, index) => {
      const alias = `node-${index + 1}`;
      this.aliasesByDeviceKey.set(device.deviceKey, alias);
      this.namesByAlias.set(alias, getDisplayName(device));
    });
    uniqBy(partitions, ({ extPanId }) => extPanId)
      .filter(({ extPanId }) => extPanId !== null)
      .forEach(({ extPanId, networkName }, index) => {
        const alias = `network-${index + 1}`;
        this.aliasesByExtPanId.set(extPanId, alias);
        this.namesByAlias.set(alias, networkName ?? alias);
      });
  }

  /** For a key that may be null or come from an earlier scan. */
  findNodeAlias(deviceKey: string | null): string | undefined {
    return this.aliasesByDeviceKey.get(deviceKey);
  }

  getNodeAlias(deviceKey: string): string {
    const alias = this.findNodeAlias(deviceKey);
    if (!alias) throw new Error(`Device has no alias: deviceKey=${deviceKey}`);
    return alias;
  }

  findNetworkAlias(extPanId: string | null): string | undefined {
    return this.aliasesByExtPanId.get(extPanId);
  }

  /** Replaces aliases in one pass, so a name that looks like an alias is not replaced again. */
  restoreNames(text: string): string {
    return text.replace(
      ALIAS_PATTERN,
      (match, prefix: string, position: string) =>
        this.namesByAlias.get(`${prefix.toLowerCase()}-${position}`) ?? match,
    );
  }
}
