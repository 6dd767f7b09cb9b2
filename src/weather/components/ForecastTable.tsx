import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { formatClockTime, formatWeekday } from '@/i18n/dates';
import { createThemedStyles } from '@/ui';
import { MAX_FONT_SCALE } from '@/ui/theme/typography';
import { DayTabs } from '@/weather/components/DayTabs';
import { ForecastLabels } from '@/weather/components/ForecastLabels';
import { FORECAST_ROWS, HEADING_HEIGHT } from '@/weather/components/forecastRows';
import { type ForecastDay, groupStepsByDay } from '@/weather/forecastSteps';
import { formatDirection, formatValue } from '@/weather/format';
import type { ForecastStep } from '@/weather/types';

const LABEL_WIDTH = 50;
const MIN_COLUMN_WIDTH = 40;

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
  const dayStartIndexes = new Set(days.slice(1).map((day) => day.firstStepIndex));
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
      <View style={{ paddingLeft: LABEL_WIDTH * scale }}>
        <ForecastLabels rows={rows} fontScale={scale} />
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
              {rows.map(({ key, heading, height, renderCell }) => (
                <View
                  key={key}
                  style={[
                    styles.cell,
                    { height: height * scale, marginTop: heading ? HEADING_HEIGHT * scale : 0 },
                  ]}
                >
                  {dayStartIndexes.has(index) && <View style={styles.daySeparator} />}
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
  cell: { alignItems: 'center', justifyContent: 'center' },
  daySeparator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    backgroundColor: colors.border,
  },
}));
