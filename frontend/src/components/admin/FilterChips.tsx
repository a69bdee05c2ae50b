import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

interface FilterChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <Row gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isFlexible
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
