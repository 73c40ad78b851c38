import { formatKilobytes } from '../../format/formatKilobytes';
import type { AiPayloadOptions, TrimmedPart } from '../../mesh/aiPayload/AiPayload';
import { createAiPayload } from '../../mesh/aiPayload/createAiPayload';
import { countUtf8Bytes, PayloadTooLargeError } from '../../mesh/aiPayload/trimPayload';
import type { Snapshot } from '../../mesh/model';

/** The preview and the request both take `json`, so they cannot differ. */
export interface PreparedPayload {
  json: string;
  sizeText: string;
  trimmed: TrimmedPart[];
}

/** Returns null if the scan is too large to send. */
export function preparePayload(
  snapshot: Snapshot,
  options: AiPayloadOptions,
): PreparedPayload | null {
  try {
    const payload = createAiPayload(snapshot, options);
    const json = JSON.stringify(payload);
    return { json, sizeText: formatKilobytes(countUtf8Bytes(json)), trimmed: payload.trimmed };
  } catch (error) {
    if (error instanceof PayloadTooLargeError) return null;
    throw error;
  }
}
