import type { ReactElement } from 'react';
import { type Draft, getDraftText, isSpecialValue } from '../../../matter/settings/resolveDraft';
import type { NumberControl, SettingValue } from '../../../matter/settings/Setting';
import { getInitialQuantity } from '../../../matter/settings/units';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { NumberStepper } from './NumberStepper';

interface NumberInputProps {
  label: string;
  control: NumberControl;
  currentValue: SettingValue;
  draft: Draft;
  onChange: (draft: Draft) => void;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** Returns the draft that "Custom" selects: the first candidate that is a quantity. */
function getCustomDraft({ control, draft, currentValue }: NumberInputProps): Draft {
  if (!isSpecialValue(control, draft)) return draft;
  return isSpecialValue(control, currentValue) ? String(getInitialQuantity(control)) : currentValue;
}

/** A stepper, behind a "Custom" option if the setting also has values such as "Previous". */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { label, control, draft, onChange, isInvalid, isDisabled } = props;
  return (
    <>
      {control.specialOptions.length > 0 && (
        <SegmentedControl
          label={`${label} options`}
          options={[
            ...control.specialOptions,
            { value: getCustomDraft(props), label: control.quantityLabel ?? 'Custom' },
          ]}
          value={draft}
          onChange={onChange}
          isDisabled={isDisabled}
        />
      )}
      {!isSpecialValue(control, draft) && (
        <NumberStepper
          label={label}
          control={control}
          text={getDraftText(control, draft)}
          onChangeText={onChange}
          isInvalid={isInvalid}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
}
