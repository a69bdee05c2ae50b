import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Stack } from './Stack';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** `plain` draws the rows without a card, for a sheet or a white screen. */
  variant?: 'flat' | 'outlined' | 'plain';
  /** Dividers start after the icon circle; pass 0 for rows without one. */
  dividerIndent?: number;
  children: ReactNode;
}

export function ListGroup({
  title,
  footnote,
  variant = 'flat',
  dividerIndent = sizes.touchTarget + spacing.md,
  children,
}: ListGroupProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider indent={dividerIndent} />}
        {row}
      </Fragment>
    ));
  const captionStyle = variant !== 'plain' && styles.caption;
  return (
    <Stack gap="sm">
      {title ? (
        <Text variant="label" color="secondaryText" role="heading" style={captionStyle}>
          {title}
        </Text>
      ) : null}
      {variant === 'plain' ? (
        <View>{rows}</View>
      ) : (
        <Card variant={variant} padding="none">
          <View style={styles.rows}>{rows}</View>
        </Card>
      )}
      {footnote ? (
        <Text variant="detail" color="secondaryText" style={captionStyle}>
          {footnote}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  caption: { paddingHorizontal: spacing.lg },
});
