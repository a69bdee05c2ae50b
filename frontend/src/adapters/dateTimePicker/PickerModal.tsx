import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';
import { SurfaceContext } from '../../components/ui/surfaceContext';
import { Text } from '../../components/ui/Text';
import { useBottomPadding } from '../../components/ui/useBottomPadding';
import { opacities, radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

interface PickerModalProps {
  title: string;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Looks like `Sheet`, but has no drag gesture, which would compete with a picker's wheels. */
export function PickerModal({ title, onDone, onCancel, children }: PickerModalProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.root} onAccessibilityEscape={onCancel}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={styles.scrim} />
        <SurfaceContext value="surface">
          <Stack padding="lg" style={[styles.panel, { paddingBottom }]}>
            <Row>
              <Text variant="title" role="heading" isFlexible>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onCancel} />
            </Row>
            <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
            <Button label="Done" onPress={onDone} />
          </Stack>
        </SurfaceContext>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
    opacity: opacities.scrim,
  },
  panel: {
    maxHeight: '94%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
