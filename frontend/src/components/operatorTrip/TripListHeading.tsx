import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function TripListHeading({ title, detail }: { title: string; detail: string | null }) {
  return (
    <Row align="baseline" style={styles.heading}>
      <Text variant="section" role="heading" isFlexible>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
