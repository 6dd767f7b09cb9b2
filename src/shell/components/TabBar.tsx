import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Icon, layoutStyles, sizes, spacing, Text, Touchable } from '@/ui';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.map', icon: 'map-outline', selectedIcon: 'map' },
  {
    routeName: 'favourites',
    labelKey: 'tabs.favourites',
    icon: 'heart-outline',
    selectedIcon: 'heart',
  },
  {
    routeName: 'community',
    labelKey: 'tabs.community',
    icon: 'forum-outline',
    selectedIcon: 'forum',
  },
  {
    routeName: 'profile',
    labelKey: 'tabs.profile',
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
] as const;

/** Four labels share 320 pt, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName && !event.defaultPrevented) {
      navigation.navigate(routeName);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layoutStyles.readableWidth, styles.tabs]}>
        {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
              <Text
                color={color}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    minHeight: sizes.control,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 12, lineHeight: 16 },
}));
