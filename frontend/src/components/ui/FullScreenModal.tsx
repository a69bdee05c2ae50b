import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

interface FullScreenModalProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onBack: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function FullScreenModal({ label, onBack, children }: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      onRequestClose={onBack}
    >
      <GestureHandlerRootView onAccessibilityEscape={onBack}>{children}</GestureHandlerRootView>
    </Modal>
  );
}
