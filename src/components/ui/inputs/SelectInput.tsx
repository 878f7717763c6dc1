import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { SelectOption } from '../SegmentedControl';
import { InputFrame, type InputMessageProps } from './InputFrame';
import { PickedValue, PickerInput } from './PickerInput';

export interface SelectInputProps<
  Value extends string,
> extends InputMessageProps {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  disabled?: boolean;
}

/** One of a few options, in the platform's own picker. Use SearchPickerSheet for many. */
export function SelectInput<Value extends string>(
  props: SelectInputProps<Value>,
) {
  const selectedOption = props.options.find(
    option => option.value === props.value,
  );
  const PlatformSelect = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;
  return <PlatformSelect {...props} selectedOption={selectedOption} />;
}

type PlatformSelectProps<Value extends string> = SelectInputProps<Value> & {
  selectedOption: SelectOption<Value> | undefined;
};

function renderPickerItem({ value, label }: SelectOption<string>) {
  return <Picker.Item key={value} value={value} label={label} />;
}

/** The iOS picker is an inline wheel, so it opens in a sheet. */
function WheelSelect<Value extends string>({
  options,
  selectedOption,
  onChange,
  ...inputProps
}: PlatformSelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        {...inputProps}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && options[0] && (
        <Sheet title={inputProps.label} onDismiss={() => setIsOpen(false)}>
          <WheelPicker
            label={inputProps.label}
            options={options}
            initialValue={(selectedOption ?? options[0]).value}
            onChange={value => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

// The value lives inside the sheet's portal: one passed through it arrives a render late, and the wheel snaps back.
function WheelPicker<Value extends string>({
  label,
  options,
  initialValue,
  onChange,
}: Pick<SelectInputProps<Value>, 'label' | 'options' | 'onChange'> & {
  initialValue: Value;
}) {
  const { colors } = useTheme();
  const [wheelValue, setWheelValue] = useState(initialValue);
  return (
    <>
      <Picker
        accessibilityLabel={label}
        selectedValue={wheelValue}
        onValueChange={value => setWheelValue(value)}
        itemStyle={{ color: colors.text }}
      >
        {options.map(renderPickerItem)}
      </Picker>
      <Button size="large" label="Done" onPress={() => onChange(wheelValue)} />
    </>
  );
}

/** A transparent native dropdown covers the drawn value and receives its touches. */
function DropdownSelect<Value extends string>({
  label,
  options,
  selectedOption,
  onChange,
  placeholder = 'Choose',
  disabled = false,
  error,
  hint,
}: PlatformSelectProps<Value>) {
  const pickerRef = useRef<Picker<string>>(null);
  // The native selection is an index, so the placeholder row stays after the first choice.
  const [wasInitiallyEmpty] = useState(!selectedOption);
  const rows =
    wasInitiallyEmpty || !selectedOption
      ? [{ value: '', label: placeholder }, ...options]
      : options;

  function selectValue(pickedValue: string) {
    const option = options.find(({ value }) => value === pickedValue);
    if (option && option !== selectedOption) {
      onChange(option.value);
    }
  }

  return (
    <InputFrame error={error} hint={hint} disabled={disabled}>
      {/* TalkBack skips a transparent view, so the drawn value opens the dropdown for it. */}
      <View
        accessible
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => !disabled && pickerRef.current?.focus()}
        style={styles.value}
      >
        <PickedValue
          label={label}
          valueText={selectedOption?.label}
          placeholder={placeholder}
        />
      </View>
      <Picker
        ref={pickerRef}
        accessibilityLabel={label}
        mode="dropdown"
        enabled={!disabled}
        selectedValue={selectedOption?.value ?? ''}
        onValueChange={selectValue}
        style={[StyleSheet.absoluteFill, styles.dropdown]}
      >
        {rows.map(renderPickerItem)}
      </Picker>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  dropdown: { width: '100%', height: '100%', opacity: 0 },
});
