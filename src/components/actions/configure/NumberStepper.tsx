import { type ReactElement, useRef, useState } from 'react';
import {
  type KeyboardTypeOptions,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { CONTROL_RADIUS } from '../../../constants/layout';
import { FontFamily, MAX_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../hooks/useTheme';
import { parseQuantity } from '../../../matter/settings/parseQuantity';
import type { NumberControl } from '../../../matter/settings/Setting';
import {
  getInitialQuantity,
  getQuantityLimits,
  stepQuantity,
  UNITS,
} from '../../../matter/settings/units';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { formatRange } from './formatQuantity';

/** The decimal pad has no minus key, and on iOS neither has `numeric`. */
const SIGNED_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const MAX_TEXT_LENGTH = 16;

interface NumberStepperProps {
  label: string;
  control: NumberControl;
  text: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
  isDisabled: boolean;
}

export function NumberStepper(props: NumberStepperProps): ReactElement {
  const { label, control, text, onChangeText, isInvalid, isDisabled } = props;
  const { colors, tones } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isInvalid ? tones.error.stroke : validBorderColor;
  const quantity = parseQuantity(text);

  function renderStepButton(direction: 1 | -1): ReactElement {
    const nextQuantity =
      quantity === null ? getInitialQuantity(control) : stepQuantity(quantity, direction, control);
    const isAtLimit = quantity !== null && Math.sign(nextQuantity - quantity) !== direction;
    const isStepDisabled = isDisabled || isAtLimit;
    return (
      <Touchable
        aria-label={`${direction === 1 ? 'Increase' : 'Decrease'} ${label}`}
        disabled={isStepDisabled}
        onPress={() => onChangeText(String(nextQuantity))}
        style={styles.stepButton}
      >
        <Icon
          name={direction === 1 ? 'plus' : 'minus'}
          color={isStepDisabled ? colors.outline : colors.primary}
          size={22}
        />
      </Touchable>
    );
  }

  return (
    <View style={[styles.stepper, (isFocused || isInvalid) && styles.emphasized, { borderColor }]}>
      {renderStepButton(-1)}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={formatRange(control)}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!isDisabled}
        placeholder="–"
        placeholderTextColor={colors.secondaryText}
        keyboardType={getQuantityLimits(control).minimum < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        selectionColor={colors.primary}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.unit}
      >
        <AppText color="secondaryText">{UNITS[control.unit].symbol}</AppText>
      </Pressable>
      {renderStepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', padding: 1, borderWidth: 1, borderRadius: CONTROL_RADIUS },
  emphasized: { padding: 0, borderWidth: 2 },
  stepButton: { width: 48, alignItems: 'center', justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: FontFamily.semiBold,
    fontSize: 16,
    textAlign: 'right',
    // The stepper's own border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flex: 0.9, justifyContent: 'center', paddingLeft: 4 },
});
