import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Text } from '@/ui/display/Text';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, spacing } from '@/ui/theme/tokens';

interface CardProps {
  title?: string;
  /** Drawn opposite `title`. */
  trailing?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, trailing, onPress, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title ? (
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View
      {...viewProps}
      role={viewProps['aria-label'] ? 'group' : undefined}
      style={[styles.card, style]}
    >
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
