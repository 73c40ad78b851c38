import type { TypedFields, TypedValue } from '../../../matter/attributes';

/** The dictionary form in which Apple's Matter framework takes and returns TLV values. */
type DataValue<Scalar> =
  | { type: 'Null' }
  | { type: 'Boolean' | 'UnsignedInteger' | 'SignedInteger' | 'Float' | 'Double'; value: Scalar }
  | { type: 'UTF8String' | 'OctetString'; value: string }
  | { type: 'Array'; value: { data: DataValue<Scalar> }[] }
  | { type: 'Structure'; value: { contextTag: Scalar; data: DataValue<Scalar> }[] };

/** The native module sends numbers in decimal, booleans as "0" or "1", and octets in base64. */
export type ReceivedDataValue = DataValue<string>;

type SentDataValue = DataValue<number | boolean>;

/** Integer keys enumerate in ascending order, which is the order that Matter requires of tags. */
function encodeStructure(fields: TypedFields): SentDataValue {
  const entries = Object.entries<TypedValue>({ ...fields });
  return {
    type: 'Structure',
    value: entries.map(([tag, field]) => ({
      contextTag: Number(tag),
      data: encodeDataValue(field),
    })),
  };
}

export function encodeDataValue(typedValue: TypedValue): SentDataValue {
  switch (typedValue.type) {
    case 'null':
      return { type: 'Null' };
    case 'boolean':
      return { type: 'Boolean', value: typedValue.value };
    case 'unsigned':
      return { type: 'UnsignedInteger', value: typedValue.value };
    case 'signed':
      return { type: 'SignedInteger', value: typedValue.value };
    case 'string':
      return { type: 'UTF8String', value: typedValue.value };
    case 'array':
      return {
        type: 'Array',
        value: typedValue.value.map((item) => ({ data: encodeDataValue(item) })),
      };
    case 'structure':
      return encodeStructure(typedValue.value);
  }
}

function decodeDecimalInteger(decimal: string): number | string {
  const integer = Number(decimal);
  return Number.isSafeInteger(integer) ? integer : decimal;
}

/** Converts to the value encoding of `AttributeMap`. */
export function decodeDataValue(dataValue: ReceivedDataValue): unknown {
  switch (dataValue.type) {
    case 'Null':
      return null;
    case 'Boolean':
      return dataValue.value === '1';
    case 'UnsignedInteger':
    case 'SignedInteger':
      return decodeDecimalInteger(dataValue.value);
    case 'Float':
    case 'Double':
      return Number(dataValue.value);
    case 'UTF8String':
    case 'OctetString':
      return dataValue.value;
    case 'Array':
      return dataValue.value.map(({ data }) => decodeDataValue(data));
    case 'Structure':
      return Object.fromEntries(
        dataValue.value.map(({ contextTag, data }) => [contextTag, decodeDataValue(data)]),
      );
  }
}
