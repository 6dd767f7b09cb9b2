import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing } from '@/ui';

/** Darkens the top of a photo, so that the status bar is legible on any picture. */
export function StatusBarScrim() {
  const gradientId = useId();
  const height = useSafeAreaInsets().top + spacing.xxl;
  const isFocused = useIsFocused();
  return (
    <View aria-hidden style={styles.scrim}>
      {isFocused && <StatusBar style="light" />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0.45} />
            <Stop offset="1" stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
