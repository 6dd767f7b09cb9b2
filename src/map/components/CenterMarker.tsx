import { StyleSheet, View } from 'react-native';

import type { VerticalInsets } from '@/map/camera';
import { getNearbyOrigin, type MapArea } from '@/nearby/origin';
import { useBoatPosition } from '@/places/boat/store';
import { IconDisc } from '@/ui';

/** Marks the middle of the uncovered map while Nearby measures from there. */
export function CenterMarker({ area, insets }: { area: MapArea; insets: VerticalInsets }) {
  if (getNearbyOrigin(useBoatPosition(), area).kind === 'boat') return null;
  return (
    <View style={[styles.container, { top: insets.top, bottom: insets.bottom }]}>
      <IconDisc
        icon="crosshairs"
        size={26}
        color="onInverseSurface"
        backgroundColor="inverseSurface"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
