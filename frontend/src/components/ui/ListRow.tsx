import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Drawn in place of `title`, which remains the accessible name. */
  titleContent?: ReactNode;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleContent,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled,
}: ListRowProps) {
  const label = detail ? `${title}, ${detail}` : title;
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Stack gap="none" isFlexible>
        {titleContent ?? (
          <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
        )}
        {detail ? (
          <Text variant="detail" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          // `leading` may show text, such as initials, that `label` lacks.
          label={leading ? undefined : label}
          onPress={() => onPress()}
          isDisabled={isDisabled}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
