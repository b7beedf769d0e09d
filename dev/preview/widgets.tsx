import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../phone/createPhone';
import type { PhoneState } from '../phone/state';

export interface ControlProps {
  phone: Phone;
}

export function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface CheckProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Check({ label, checked, onChange }: CheckProps) {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface FlagProps extends ControlProps {
  label: string;
  name: keyof PhoneState;
}

export function Flag({ phone, label, name }: FlagProps) {
  const checked = useStore(phone, state => Boolean(state[name]));
  return (
    <Check
      label={label}
      checked={checked}
      onChange={on => phone.setState({ [name]: on })}
    />
  );
}

interface MenuProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export function Menu<Value extends string>({
  label,
  options,
  value,
  onChange,
}: MenuProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
