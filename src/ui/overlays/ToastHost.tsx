import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { dismissToast, type Toast, toastState } from '@/ui/overlays/toast';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

const FADE_DURATION_MS = 180;
const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 6500;
/** Clears the tab bar and a BottomBar. */
const BOTTOM_OFFSET = 96;

const toneIcons = { success: 'check-circle', error: 'alert-circle' } as const;

/** Renders the toast set by `showToast`. Mount it once, after the navigator. */
export function ToastHost() {
  const { toast } = useSnapshot(toastState);
  return toast && <ToastView key={toast.id} toast={toast} />;
}

function ToastView({ toast: { message, tone, action } }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const timeoutMs = action || tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
    const timer = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [opacity, timeoutMs]);

  function handleActionPress() {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        style={[styles.toast, { opacity, pointerEvents: action ? 'auto' : 'none' }]}
      >
        {tone && <Icon name={toneIcons[tone]} color="onInverseSurface" />}
        <Text variant="detail" weight="medium" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text variant="label" color="onInverseSurface" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingLeft: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
