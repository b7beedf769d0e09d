import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';
import type { RowProps } from './Row';

interface Props<Value extends string> {
  title: string;
  options: readonly Value[];
  copy: Record<Value, RowProps>;
  value: Value | null;
  onChange(value: Value): void;
}

export function RadioCard<Value extends string>({
  title,
  options,
  copy,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Card title={title}>
      {options.map(option => (
        <ChoiceRow
          key={option}
          {...copy[option]}
          role="radio"
          checked={option === value}
          onChange={isNew => isNew && onChange(option)}
        />
      ))}
    </Card>
  );
}
