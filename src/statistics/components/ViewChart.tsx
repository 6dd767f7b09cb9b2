import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui';

const CHART_HEIGHT = 36;
const MIN_BAR_HEIGHT = 2;
const HIGHLIGHTED_DAY_COUNT = 7;
/** The lowest value at the top of the scale, so that a single view does not fill the chart. */
const MIN_SCALE = 5;

/** One bar for each day, today last. The last week is highlighted. */
export function ViewChart({ dailyViews }: { dailyViews: number[] }) {
  const { t } = useTranslation('statistics');
  const { colors } = useTheme();
  const peak = Math.max(...dailyViews);
  const scale = Math.max(peak, MIN_SCALE);
  const firstHighlightedIndex = dailyViews.length - HIGHLIGHTED_DAY_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', { today: dailyViews[dailyViews.length - 1], peak })}
      style={styles.chart}
    >
      {dailyViews.map((viewCount, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + (viewCount / scale) * (CHART_HEIGHT - MIN_BAR_HEIGHT),
              backgroundColor: index < firstHighlightedIndex ? colors.border : colors.accent,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 4, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: 3 },
});
