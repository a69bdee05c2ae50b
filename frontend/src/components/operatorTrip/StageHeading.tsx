import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface StageHeadingProps {
  title: string;
  detail: string;
  trailing?: ReactNode;
}

export function StageHeading({ title, detail, trailing }: StageHeadingProps) {
  useAnnouncement(title);
  return (
    <Stack gap="xs">
      <Row gap="xs" justify="space-between" canWrap>
        <Text variant="title" role="heading" aria-live="polite" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      <Text color="secondaryText">{detail}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
