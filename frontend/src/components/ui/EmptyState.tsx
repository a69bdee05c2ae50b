import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  detail?: string;
  action?: ButtonProps;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({ illustration, title, detail, action }: EmptyStateProps) {
  return (
    <Stack gap="xl" align="center" justify="center" style={styles.container}>
      {illustration}
      <Stack gap="sm" style={styles.text}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        {detail ? (
          <Text color="secondaryText" align="center">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.md },
  text: { width: '100%', maxWidth: 340 },
});
