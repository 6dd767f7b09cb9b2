import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { formatClockTime, formatWeekday } from '@/i18n/dates';
import { createThemedStyles, spacing, Text } from '@/ui';
import { MAX_FONT_SCALE } from '@/ui/theme/typography';
import { DayTabs } from '@/weather/components/DayTabs';
import { FORECAST_ROWS } from '@/weather/components/forecastRows';
import { type ForecastDay, groupStepsByDay } from '@/weather/forecastSteps';
import { formatDirection, formatValue } from '@/weather/format';
import type { ForecastStep } from '@/weather/types';

const MIN_COLUMN_WIDTH = 39;

interface ForecastTableProps {
  steps: readonly ForecastStep[];
  /** The local date at the place. */
  today: string;
}

/** All steps in one scrolling table. The day tabs scroll it, and follow it. */
export function ForecastTable({ steps, today }: ForecastTableProps) {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const scrollView = useRef<ScrollView>(null);
  const [scrolledDate, setScrolledDate] = useState(today);
  const [viewportWidth, setViewportWidth] = useState(0);
  // Whole columns only: a clipped "25" would read as "2".
  const visibleColumnCount = Math.floor(viewportWidth / (MIN_COLUMN_WIDTH * scale));
  const columnWidth =
    visibleColumnCount > 0 ? viewportWidth / visibleColumnCount : MIN_COLUMN_WIDTH * scale;
  const days = groupStepsByDay(steps, today);
  const selectedDay = days.find(({ date }) => date === scrolledDate) ?? days[0];
  const rows = FORECAST_ROWS.filter(
    ({ key, isOptional }) => !isOptional || steps.some((step) => step[key] !== null),
  );

  function scrollToDay({ date, firstStepIndex }: ForecastDay) {
    setScrolledDate(date);
    scrollView.current?.scrollTo({ x: firstStepIndex * columnWidth });
  }

  function selectVisibleDay({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    // The last day can be too short to reach the left edge.
    const isAtEnd = contentOffset.x + layoutMeasurement.width >= contentSize.width - 1;
    const stepIndex = isAtEnd ? steps.length : Math.round(contentOffset.x / columnWidth);
    const startedDays = days.filter((day) => day.firstStepIndex <= stepIndex);
    setScrolledDate(startedDays.pop()?.date ?? today);
  }

  const describeStep = (step: ForecastStep) =>
    t('panel.stepLabel', {
      time: `${formatWeekday(step.time)} ${formatClockTime(step.time)}`,
      direction: formatDirection(step.windDeg),
      wind: formatValue(step.windKn),
      gust: formatValue(step.gustKn),
      wave: formatValue(step.waveM, 1),
      pressure: formatValue(step.pressureHpa),
    });

  return (
    <>
      <DayTabs days={days} today={today} selectedDate={selectedDay.date} onSelect={scrollToDay} />
      <View style={styles.table}>
        <View aria-hidden>
          {rows.map(({ key, height }) => (
            <View key={key} style={[styles.labelCell, { height: height * scale }]}>
              <Text variant="caption" color="textSecondary">
                {t(`panel.rows.${key}`)}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollView}
          horizontal
          tabIndex={0}
          role="list"
          aria-label={t('panel.steps')}
          showsHorizontalScrollIndicator={false}
          snapToInterval={columnWidth}
          onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => selectVisibleDay(nativeEvent)}
        >
          {steps.map((step, index) => (
            <View
              key={step.time}
              accessible
              role="listitem"
              aria-label={describeStep(step)}
              style={{ width: columnWidth }}
            >
              {index > 0 && days.some((day) => day.firstStepIndex === index) && (
                <View style={styles.daySeparator} />
              )}
              {rows.map(({ key, height, renderCell }) => (
                <View key={key} style={[styles.cell, { height: height * scale }]}>
                  {renderCell(step)}
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { flexDirection: 'row', gap: spacing.xs },
  labelCell: { justifyContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  daySeparator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.border,
  },
}));
