import { Buffer } from 'buffer/';

// Each decoder returns null for an absent or malformed value, which leaves other values usable.

export type Struct = Record<number, unknown>;

const IDENTIFIER_HEX_LENGTH = 16;
const ZERO_IDENTIFIER = '0'.repeat(IDENTIFIER_HEX_LENGTH);
const UINT64_DECIMAL_PATTERN = /^\d{1,20}$/;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f]/g;

export function decodeInteger(
  value: unknown,
  minimum = 0,
  maximum = Number.MAX_SAFE_INTEGER,
): number | null {
  const isInRange = typeof value === 'number' && value >= minimum && value <= maximum;
  return isInRange && Number.isInteger(value) ? value : null;
}

export function decodeBoolean(value: unknown): boolean | null {
  return typeof value === 'boolean' ? value : null;
}

export function decodeText(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  return value.replace(CONTROL_CHARACTER_PATTERN, '').trim() || null;
}

/** Returns an octet string as lowercase hex. */
export function decodeOctets(value: unknown): string | null {
  return typeof value === 'string' ? Buffer.from(value, 'base64').toString('hex') : null;
}

/** Accepts the hex of an extended address or extended PAN ID. All zeros means unknown. */
export function decodeHexIdentifier(hex: string | null | undefined): string | null {
  return hex?.length === IDENTIFIER_HEX_LENGTH && hex !== ZERO_IDENTIFIER ? hex : null;
}

/** Converts a uint64 to a hex identifier. A number above 2^53 has lost digits and is rejected. */
export function decodeUint64Identifier(value: unknown): string | null {
  const isDecimalString = typeof value === 'string' && UINT64_DECIMAL_PATTERN.test(value);
  const integer = isDecimalString ? value : decodeInteger(value);
  if (integer === null) return null;
  return decodeHexIdentifier(BigInt(integer).toString(16).padStart(IDENTIFIER_HEX_LENGTH, '0'));
}

/** Decodes a list and drops its malformed items. */
export function decodeList<Item>(
  value: unknown,
  decodeItem: (item: unknown) => Item | null,
): Item[] | null {
  if (!Array.isArray(value)) return null;
  return value.map((item) => decodeItem(item)).filter((item) => item !== null);
}

export function isStruct(value: unknown): value is Struct {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function decodeStructList<Item>(
  value: unknown,
  decodeStruct: (struct: Struct) => Item | null,
): Item[] | null {
  return decodeList(value, (item) => (isStruct(item) ? decodeStruct(item) : null));
}

export function hasBit(value: unknown, bitIndex: number): boolean {
  return (((decodeInteger(value) ?? 0) >> bitIndex) & 1) === 1;
}
