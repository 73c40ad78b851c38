import { isLowBattery } from '../devices';
import { isWeakQuality } from '../links';
import type { AiPayload, PayloadNode, TrimmedPart } from './AiPayload';

export const MAX_PAYLOAD_BYTE_COUNT = 100_000;

export class PayloadTooLargeError extends Error {
  constructor(byteCount: number) {
    super(
      `AI payload is too large after trimming: byteCount=${byteCount}, maxByteCount=${MAX_PAYLOAD_BYTE_COUNT}`,
    );
    this.name = 'PayloadTooLargeError';
  }
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** A child that did not answer or is a weak point always has a `likelyCause`. */
function isHealthyChild(node: PayloadNode): boolean {
  const { parent, isBorderRouter, likelyCause, readError, faults = [] } = node;
  return (
    parent !== undefined &&
    !isBorderRouter &&
    likelyCause === undefined &&
    readError === undefined &&
    faults.length === 0 &&
    !isWeakQuality(node.lqi ?? null) &&
    !isLowBattery(node.batteryPercent ?? null)
  );
}

const TRIM_STAGES: { part: TrimmedPart; trimNodes: (nodes: PayloadNode[]) => PayloadNode[] }[] = [
  {
    part: 'neighborTables',
    trimNodes: (nodes) => nodes.map((node) => ({ ...node, neighbors: undefined })),
  },
  {
    part: 'routeTables',
    trimNodes: (nodes) => nodes.map((node) => ({ ...node, routes: undefined })),
  },
  {
    part: 'healthyChildren',
    trimNodes: (nodes) => nodes.filter((node) => !isHealthyChild(node)),
  },
];

/** Applies stages until the compact JSON fits. Throws `PayloadTooLargeError` if it never does. */
export function trimPayload(fullPayload: AiPayload): AiPayload {
  let payload = fullPayload;
  let byteCount = countUtf8Bytes(JSON.stringify(payload));
  for (const { part, trimNodes } of TRIM_STAGES) {
    if (byteCount <= MAX_PAYLOAD_BYTE_COUNT) break;
    payload = { ...payload, trimmed: [...payload.trimmed, part], nodes: trimNodes(payload.nodes) };
    byteCount = countUtf8Bytes(JSON.stringify(payload));
  }
  if (byteCount > MAX_PAYLOAD_BYTE_COUNT) throw new PayloadTooLargeError(byteCount);
  return payload;
}
