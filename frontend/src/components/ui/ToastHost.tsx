import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { hideToast, useToastStore, type Toast } from '../../store/toastStore';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { SlideIn } from './SlideIn';
import { toneIcons } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;

/** Rendered once, after the navigator, so that toasts cover every screen. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, toastId } = useToastStore();
  return (
    <View aria-live="polite" style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && <ToastCard key={toastId} {...toast} />}
    </View>
  );
}

function ToastCard({ title, detail, tone = 'primary', onPress }: Toast) {
  const styles = useStyles();
  useAnnouncement(detail ? `${title}. ${detail}` : title);

  useEffect(() => {
    if (tone === 'success') playSuccessHaptic();
    if (tone === 'danger') playErrorHaptic();
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tone]);

  function openToast() {
    hideToast();
    onPress?.();
  }

  return (
    <SlideIn from="top">
      <View style={styles.toast}>
        <ListRow
          title={title}
          detail={detail}
          icon={toneIcons[tone]}
          tone={tone}
          onPress={onPress && openToast}
          trailing={<IconButton icon="close" label="Dismiss" variant="plain" onPress={hideToast} />}
        />
      </View>
    </SlideIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
