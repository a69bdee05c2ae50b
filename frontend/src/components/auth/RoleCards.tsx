import type { Role } from '@farelane/domain';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { CarIllustration } from '../illustrations/CarIllustration';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const roleOptions = [
  { role: 'rider', title: 'Rider', detail: 'I want to book a cab', carType: 'sedan' },
  { role: 'operator', title: 'Operator', detail: 'I run a cab company', carType: 'van' },
] as const;

interface RoleCardsProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleCards({ value, onChange }: RoleCardsProps) {
  return (
    <Row align="stretch" role="radiogroup" aria-label="How will you use Farelane?">
      {roleOptions.map(({ role, title, detail, carType }) => {
        const isSelected = role === value;
        return (
          <ChoiceCard
            key={role}
            label={`${title}, ${detail}`}
            isSelected={isSelected}
            onPress={() => onChange(role)}
            style={styles.card}
          >
            <Stack gap="none" align="flex-end">
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'secondaryText'}
              />
            </Stack>
            <Stack gap="xs" align="center" style={styles.content}>
              <CarIllustration carType={carType} width={110} />
              <Text
                variant="section"
                color={isSelected ? 'primary' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              <Text variant="detail" color="secondaryText" align="center">
                {detail}
              </Text>
            </Stack>
          </ChoiceCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'flex-start' },
  content: { paddingBottom: spacing.sm },
});
