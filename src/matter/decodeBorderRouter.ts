import { Buffer } from 'buffer/';
import { decodeHexIdentifier, decodeText } from './decodeValue';

/** A `_meshcop._udp` service. Each TXT value is the lowercase hex of its bytes. */
export interface BorderRouterService {
  serviceName: string;
  txt: Record<string, string>;
}

export interface BorderRouterRecord {
  name: string;
  /** Some hubs advertise an address that differs from their radio's. */
  extAddress: string | null;
  extPanId: string | null;
  networkName: string | null;
  partitionId: number | null;
  /** Always false before Thread 1.4, which added the role to the state bitmap. */
  isAdvertisedLeader: boolean;
  vendorName: string | null;
  modelName: string | null;
  threadVersion: string | null;
}

const UINT32_HEX_PATTERN = /^[0-9a-f]{8}$/;
const ROLE_SHIFT = 9;
const ROLE_MASK = 0b11;
const LEADER_ROLE = 3;

function decodeUint32(hex = ''): number | null {
  return UINT32_HEX_PATTERN.test(hex) ? parseInt(hex, 16) : null;
}

function decodeUtf8(hex = ''): string | null {
  return decodeText(Buffer.from(hex, 'hex').toString('utf8'));
}

export function decodeBorderRouter({ serviceName, txt }: BorderRouterService): BorderRouterRecord {
  const stateBitmap = decodeUint32(txt.sb) ?? 0;
  return {
    name: decodeText(serviceName) ?? 'Border router',
    extAddress: decodeHexIdentifier(txt.xa),
    extPanId: decodeHexIdentifier(txt.xp),
    networkName: decodeUtf8(txt.nn),
    partitionId: decodeUint32(txt.pt),
    isAdvertisedLeader: ((stateBitmap >> ROLE_SHIFT) & ROLE_MASK) === LEADER_ROLE,
    vendorName: decodeUtf8(txt.vn),
    modelName: decodeUtf8(txt.mn),
    threadVersion: decodeUtf8(txt.tv),
  };
}
