import { ChoiceCard } from './ChoiceCard';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface RadioListProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string | null;
}

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: RadioListProps<Value>) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ChoiceCard
            key={option.value}
            label={[option.label, option.detail].filter(Boolean).join(', ')}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Row>
              {option.icon && <Icon name={option.icon} color={isSelected ? 'primary' : 'text'} />}
              <Stack gap="none" isFlexible>
                <Text variant="bodyStrong">{option.label}</Text>
                {option.detail ? (
                  <Text variant="detail" color="secondaryText">
                    {option.detail}
                  </Text>
                ) : null}
              </Stack>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'secondaryText'}
              />
            </Row>
          </ChoiceCard>
        );
      })}
      <FieldMessage error={error} />
    </Stack>
  );
}
