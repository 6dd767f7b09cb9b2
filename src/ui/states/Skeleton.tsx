import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Card } from '@/ui/containers/Card';
import { ListGroup } from '@/ui/containers/ListGroup';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { radii, spacing } from '@/ui/theme/tokens';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['55%', '70%', '45%', '62%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = 6 }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates its Skeleton shapes together, and exposes them as one "Loading" element. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonRow({ index }: { index: number }) {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.round} />
      <View style={styles.rowLines}>
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
        <Skeleton width="35%" height={12} />
      </View>
    </View>
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.rowPadding}>
            <SkeletonRow index={index} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow index={index} />
          <Skeleton />
          <Skeleton width="75%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonText({ lineCount = 3 }: { lineCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} width={index === lineCount - 1 ? '60%' : '100%'} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLines: { flex: 1, gap: spacing.sm },
  rowPadding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
