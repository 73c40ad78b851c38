import { TlvAny, TlvBoolean, TlvInt64, TlvString, TlvType, TlvUInt64 } from '@matter/main/types';
import { cloneDeepWith } from 'es-toolkit/object';

const PRIMITIVE_SCHEMAS = {
  boolean: TlvBoolean,
  signed: TlvInt64,
  unsigned: TlvUInt64,
  string: TlvString,
};

function encodeContainer(type, elements) {
  return [{ typeLength: { type } }, ...elements, { typeLength: { type: TlvType.EndOfContainer } }];
}

function encodeField([tag, typedValue]) {
  const [firstElement, ...otherElements] = encodeTlvValue(typedValue);
  return [{ ...firstElement, tag: { id: Number(tag) } }, ...otherElements];
}

/** Converts a `TypedValue` to TLV without a schema, so that the gateway alone chooses the types. */
export function encodeTlvValue({ type, value }) {
  if (type === 'null') return [{ typeLength: { type: TlvType.Null } }];
  if (type === 'array') return encodeContainer(TlvType.Array, value.flatMap(encodeTlvValue));
  if (type === 'structure') {
    return encodeContainer(TlvType.Structure, Object.entries(value).flatMap(encodeField));
  }
  return PRIMITIVE_SCHEMAS[type].encodeTlv(value);
}

/** Converts TLV to the encoding of `AttributeMap`. */
export function decodeTlvValue(stream) {
  return cloneDeepWith(TlvAny.decodeAnyTlvStream(stream), (value) => {
    if (ArrayBuffer.isView(value)) return Buffer.from(value).toString('base64');
    if (typeof value !== 'bigint') return undefined;
    return value > Number.MAX_SAFE_INTEGER ? String(value) : Number(value);
  });
}
