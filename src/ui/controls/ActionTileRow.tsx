import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, spacing } from '@/ui/theme/tokens';
import type { Action } from '@/ui/types';

/** Width that a one-word label needs at a font scale of 1, including the gap. */
const MIN_TILE_WIDTH = 64;

export interface TileAction extends Required<Action> {
  accessibilityLabel?: string;
}

/** Equal tiles in one row, or in rows of three when the screen is narrow or the text is large. */
export function ActionTileRow({ actions }: { actions: readonly TileAction[] }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = actions.length * MIN_TILE_WIDTH * fontScale <= width - 2 * spacing.lg;
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, accessibilityLabel, onPress }) => (
        <Touchable
          key={label}
          aria-label={accessibilityLabel ?? label}
          onPress={() => onPress()}
          style={[styles.tile, { flexBasis: isSingleRow ? 0 : '30%' }]}
        >
          <Icon name={icon} size={22} color="accent" />
          <Text variant="caption" weight="semibold" color="accent" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}));
