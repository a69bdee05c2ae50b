import { clampNumber } from '@farelane/domain';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SurfaceContext, useControlFill } from './surfaceContext';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  step?: number;
  icon?: IconName;
  /** Shown in place of the bare number, such as "50 km". */
  valueText?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  step = 1,
  icon,
  valueText = String(value),
}: StepperProps) {
  const fill = useControlFill();

  function changeValue(difference: number) {
    playSelectionHaptic();
    onChange(clampNumber(value + difference, min, max));
  }

  return (
    <Row style={[styles.box, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} color="secondaryText" />}
      <Text variant="bodyStrong" isFlexible maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <SurfaceContext value="inset">
        <Row gap="xs">
          <IconButton
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={value <= min}
            onPress={() => changeValue(-step)}
          />
          <Text variant="section" align="center" isTabular aria-live="polite" style={styles.value}>
            {valueText}
          </Text>
          <IconButton
            icon="add"
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={value >= max}
            onPress={() => changeValue(step)}
          />
        </Row>
      </SurfaceContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.control, padding: 6, paddingLeft: spacing.lg, borderRadius: radii.field },
  value: { minWidth: spacing.xxxl, paddingHorizontal: spacing.xs },
});
