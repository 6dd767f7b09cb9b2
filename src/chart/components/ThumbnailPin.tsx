import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PinType } from '@/map-page/protocol';
import { createThemedStyles, Icon, radii, useTheme } from '@/ui';

const ICONS = { anchorage: 'anchor', marina: 'sail-boat', port: 'lighthouse' } as const;

const DOT_SIZE = 12;
const DISC_SIZE = 46;
const TAIL_SIZE = 17;
const TAIL_LENGTH = 9;

type Props = { type: PinType; isRaised: boolean };

/** A dot on the parent's origin, or a pin whose tail points at it. */
export function ThumbnailPin({ type, isRaised }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[type];
  if (!isRaised) return <View style={[styles.circle, styles.dot, { backgroundColor }]} />;
  return (
    <>
      <View style={[styles.circle, styles.disc, styles.shadow]} />
      <View style={styles.tail} />
      <View style={[styles.circle, styles.disc, { backgroundColor }]}>
        <Icon name={ICONS[type]} size={26} color="onMarker" />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderColor: colors.onMarker,
  },
  dot: {
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    boxShadow: shadows.raised,
  },
  disc: {
    left: -DISC_SIZE / 2,
    top: -DISC_SIZE - TAIL_LENGTH,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderWidth: 3,
  },
  shadow: { boxShadow: shadows.floating },
  tail: {
    position: 'absolute',
    left: -TAIL_SIZE / 2,
    top: -TAIL_SIZE * (0.5 + Math.SQRT1_2),
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 2,
    backgroundColor: colors.onMarker,
    transform: [{ rotate: '45deg' }],
  },
}));
