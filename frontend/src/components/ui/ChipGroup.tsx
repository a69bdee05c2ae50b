import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Chip } from './Chip';
import { Row } from './Row';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  canWrap?: boolean;
}

/** A row of chips, of which at most one is selected. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  canWrap,
}: ChipGroupProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" canWrap={canWrap || isLargeText} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          isFlexible
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
