import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const backButtons = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  menu: { icon: 'menu-outline', label: 'Menu' },
} as const;

export interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  backIcon?: keyof typeof backButtons;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, backIcon = 'back', trailing }: ScreenHeaderProps) {
  if (!title && !onBack && !trailing) return null;
  return (
    <Row style={styles.header}>
      {onBack && <IconButton {...backButtons[backIcon]} onPress={onBack} />}
      <Row gap="xs" justify="space-between" canWrap isFlexible>
        <Text variant="title" role={title ? 'heading' : undefined} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
});
