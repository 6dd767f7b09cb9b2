import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { formatWeekday } from '@/i18n/dates';
import { createThemedStyles, radii, sizes, spacing, Text, Touchable } from '@/ui';
import type { ForecastDay } from '@/weather/forecastSteps';
import { formatValue, MISSING_VALUE } from '@/weather/format';
import { getWindTone } from '@/weather/windScale';

interface DayTabsProps {
  days: readonly ForecastDay[];
  today: string;
  selectedDate: string;
  onSelect: (day: ForecastDay) => void;
}

/** One tab per day, with that day's strongest wind. */
export function DayTabs({ days, today, selectedDate, onSelect }: DayTabsProps) {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t('panel.days')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const windColor = getWindTone(day.maxWindKn) === 'danger' ? 'danger' : 'textPrimary';
        return (
          <Touchable
            key={day.date}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(day)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="caption" color={isSelected ? 'onAccent' : 'textPrimary'}>
              {day.date === today ? t('panel.today') : formatWeekday(day.date)}
            </Text>
            <Text variant="label" weight="bold" color={isSelected ? 'onAccent' : windColor}>
              {day.maxWindKn === null ? MISSING_VALUE : formatValue(day.maxWindKn)}
              {day.maxWindKn !== null && (
                <Text variant="caption" color={isSelected ? 'onAccent' : windColor}>
                  {` ${t('panel.knots')}`}
                </Text>
              )}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexGrow: 1, gap: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.sm - 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.fill,
  },
  selectedTab: { backgroundColor: colors.accent },
}));
