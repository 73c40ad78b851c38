import type { ComponentProps, ReactElement } from 'react';
import { formatMissingValue } from '../../format/formatMissingValue';
import type { DeviceSnapshot } from '../../mesh/model';
import { ValueRow } from '../ui/ValueRow';

interface AttributeRowProps<Value> extends Omit<ComponentProps<typeof ValueRow>, 'value'> {
  device: DeviceSnapshot;
  value: Value | null;
  formatValue?: (value: Value) => string;
}

/** A value of a device, or the reason that it has none. */
export function AttributeRow<Value extends string | number>(
  props: AttributeRowProps<Value>,
): ReactElement {
  const { device, value, formatValue = String, ...rowProps } = props;
  if (value !== null) return <ValueRow {...rowProps} value={formatValue(value)} />;
  return (
    <ValueRow
      label={rowProps.label}
      explanation={rowProps.explanation}
      value={formatMissingValue(device)}
      appearance="missing"
    />
  );
}
