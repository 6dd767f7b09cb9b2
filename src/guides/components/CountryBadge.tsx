import { View } from 'react-native';

import { createThemedStyles, radii, Text } from '@/ui';

export function CountryBadge({ countryCode }: { countryCode: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" weight="bold" color="accent" allowFontScaling={false}>
        {countryCode}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
}));
