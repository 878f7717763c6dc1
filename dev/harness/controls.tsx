import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';

type GlyphName = keyof typeof glyphs;

export function Glyph({ name }: { name: GlyphName }) {
  return (
    <span className="glyph" aria-hidden>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

interface ControlButtonProps {
  icon: GlyphName;
  label: string;
  isIconOnly?: boolean;
  isPressed?: boolean;
  onClick(): void;
}

export function ControlButton({
  icon,
  label,
  isIconOnly,
  isPressed,
  onClick,
}: ControlButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={isPressed}
      data-tooltip={isIconOnly ? label : undefined}
      onClick={onClick}
    >
      <Glyph name={icon} />
      {!isIconOnly && label}
    </button>
  );
}

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section className="control-group" aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SwitchControl({
  label,
  value,
  onChange,
}: ControlProps<boolean>) {
  return (
    <label className="control-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectControl<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly (readonly [Value, string])[] }) {
  return (
    <label className="control-row">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex]![0])}
      >
        {options.map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
