import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface OfflineStripProps {
  title?: string;
  detail?: string | null;
  /** Rounds the strip for use over the map. */
  isFloating?: boolean;
}

export function OfflineStrip({ title = 'You’re offline', detail, isFloating }: OfflineStripProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Row
      gap="sm"
      justify="space-between"
      canWrap
      role="alert"
      aria-live="polite"
      style={[styles.strip, isFloating && styles.floating]}
    >
      <Row gap="sm">
        <Icon name="cloud-offline-outline" color="onInverse" />
        <Text variant="label" color="onInverse">
          {title}
        </Text>
      </Row>
      {detail ? (
        <Text variant="detail" color="onInverse">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.inverse,
  },
  floating: { borderRadius: radii.card },
}));
