import { carTypeLabels, carTypes } from '@farelane/domain';
import { useState } from 'react';

import { Chip } from '../ui/Chip';
import { RadioList } from '../ui/RadioList';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import type { FeedFilters } from './feedItems';

type FilterOptions<Value> = { value: Value; label: string }[];

const CAR_TYPE_OPTIONS: FilterOptions<FeedFilters['carType']> = [
  { value: 'any', label: 'Any car' },
  ...carTypes.map((value) => ({ value, label: carTypeLabels[value] })),
];

const DAY_OPTIONS: FilterOptions<FeedFilters['day']> = [
  { value: 'any', label: 'Any day' },
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'later', label: 'Later' },
];

const SORT_OPTIONS: FilterOptions<FeedFilters['sortKey']> = [
  { value: 'pickupTime', label: 'Soonest' },
  { value: 'pricePerKm', label: 'Best per km' },
];

interface FilterChipProps<Value> {
  title: string;
  /** The first is the default. */
  options: FilterOptions<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

function FilterChip<Value extends string>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        isHighlighted={value !== options[0]?.value}
        isFlexible
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RadioList
          label={title}
          options={options}
          value={value}
          onChange={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      </Sheet>
    </>
  );
}

interface FeedFilterBarProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

export function FeedFilterBar({ filters, onChange }: FeedFilterBarProps) {
  return (
    <Row gap="xs" canWrap>
      <FilterChip
        title="Sort by"
        options={SORT_OPTIONS}
        value={filters.sortKey}
        onChange={(sortKey) => onChange({ ...filters, sortKey })}
      />
      <FilterChip
        title="Car type"
        options={CAR_TYPE_OPTIONS}
        value={filters.carType}
        onChange={(carType) => onChange({ ...filters, carType })}
      />
      <FilterChip
        title="Pickup day"
        options={DAY_OPTIONS}
        value={filters.day}
        onChange={(day) => onChange({ ...filters, day })}
      />
    </Row>
  );
}
