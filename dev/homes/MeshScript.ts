import type { AttributeMap } from '../../src/matter/attributes';
import type { CaptureAccessory } from './Capture';

/** One node of a scripted mesh. Its RLOC16 decides whether it is a router, and a child's parent. */
export interface NodeScript {
  /** Also the accessory ID, unless `id` is given. */
  name: string;
  rloc16: number;
  id?: string;
  room?: string;
  extAddress?: string;
  /** `hidden` has no Thread diagnostics. `foreign` and `borderRouter` are not accessories. */
  type?: 'accessory' | 'hidden' | 'foreign' | 'borderRouter';
  status?: CaptureAccessory['status'];
  /** The quality of a child's parent link; 3 by default. */
  parentQuality?: number;
  /** Added to the generated attributes, replacing those with the same path. */
  attributes?: AttributeMap;
}

/** Two RLOC16s, the quality measured at the first, and at the second if it differs. */
export type RouterLinkScript = [number, number, number, number?];

/** One partition, from which `createCapture` generates what its nodes would report. */
export interface MeshScript {
  nodes: NodeScript[];
  routerLinks?: RouterLinkScript[];
  /** By default, the first node. */
  leaderRloc16?: number;
  networkName?: string;
  extPanId?: string;
  partitionId?: number;
}

const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** Derives a stable address from the node's ID or name, with the flag bits of a real one. */
export function getScriptedAddress({ extAddress, id, name }: Omit<NodeScript, 'rloc16'>): string {
  if (extAddress) return extAddress;
  let hash = FNV_OFFSET_BASIS;
  for (const character of id ?? name) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.charCodeAt(0))) * FNV_PRIME);
  }
  const hex = hash.toString(16).padStart(16, '0');
  return `${hex.slice(0, 1)}2${hex.slice(2)}`;
}
