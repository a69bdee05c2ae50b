import type { ColorRole } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  detail?: string | null;
}

/** One term or fact: a small icon, a title and an optional second line. */
export function InfoRow({ icon, iconColor = 'secondaryText', title, detail }: InfoRowProps) {
  return (
    <Row align="flex-start" accessible>
      <Icon name={icon} color={iconColor} />
      <Stack gap="none" isFlexible>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="detail" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
