import { View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, spacing } from '@/ui/theme/tokens';
import type { Action } from '@/ui/types';

export interface TileAction extends Required<Action> {
  accessibilityLabel?: string;
}

/** Tiles share the row, and wrap when large text or a narrow screen leaves too little width. */
export function ActionTileRow({ actions }: { actions: readonly TileAction[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, accessibilityLabel, onPress }) => (
        <Touchable
          key={label}
          aria-label={accessibilityLabel ?? label}
          onPress={() => onPress()}
          style={styles.tile}
        >
          <Icon name={icon} size={22} color="accent" />
          <Text variant="caption" weight="semibold" color="accent">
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
    minWidth: 50,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}));
