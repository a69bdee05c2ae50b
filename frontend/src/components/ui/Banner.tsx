import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, toneColors, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { useControlFill } from './surfaceContext';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  detail?: string | null;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
}

export function Banner({
  title,
  detail,
  tone = 'primary',
  icon = toneIcons[tone],
  action,
  onDismiss,
}: BannerProps) {
  const { colors } = useTheme();
  const fill = useControlFill();
  const { foreground, tint } = toneColors[tone];
  const isNeutral = tone === 'neutral';
  const isError = tone === 'danger';
  useAnnouncement(isError ? title : null);
  return (
    <Row
      align="flex-start"
      padding="lg"
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: isNeutral ? fill : colors[tint] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Stack gap="xs" isFlexible>
        <Text variant="bodyStrong" color={isNeutral ? 'text' : foreground}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={isNeutral ? 'primary' : foreground}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={isNeutral ? 'primary' : foreground} />
          </Touchable>
        )}
      </Stack>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            label={`Dismiss: ${title}`}
            variant="plain"
            onPress={onDismiss}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.field },
  dismiss: { margin: -spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
