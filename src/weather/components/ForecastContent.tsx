import { useTranslation } from 'react-i18next';

import { formatClockTime, formatRelativeTime, formatWeekday, getCalendarDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { Banner, EmptyState, Text } from '@/ui';
import { ClimatologySummary } from '@/weather/components/ClimatologySummary';
import { ForecastTable } from '@/weather/components/ForecastTable';
import { getStepRun, getUpcomingSteps, isRunOld } from '@/weather/forecastSteps';
import { getLocalDateTime } from '@/weather/localTime';
import type { Forecast } from '@/weather/types';

interface ForecastContentProps {
  forecast: Forecast;
  now: number;
}

export function ForecastContent({ forecast, now }: ForecastContentProps) {
  const { t } = useTranslation('weather');
  const steps = getUpcomingSteps(forecast, now);
  if (forecast.climatology) return <ClimatologySummary climatology={forecast.climatology} />;
  if (steps.length === 0) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('panel.expiredTitle')}
        message={t('panel.expiredMessage')}
        isCompact
      />
    );
  }

  const today = getCalendarDate(getLocalDateTime(now, forecast.utcOffsets));
  const formatTime = (time: string) =>
    getCalendarDate(time) === today
      ? formatClockTime(time)
      : `${formatWeekday(time)} ${formatClockTime(time)}`;
  const [firstRun, ...laterRuns] = new Set(steps.map((step) => getStepRun(forecast, step)));
  const describeRun = ({ source, issuedAt }: typeof firstRun) =>
    t('panel.run', {
      source: forecast.isSample ? t('panel.sampleSource') : source,
      time: formatTime(issuedAt),
    });

  return (
    <>
      {forecast.isSample && <Banner icon="flask-outline" message={t('panel.sample')} />}
      {isRunOld(firstRun.issuedAt, now) && (
        <Banner
          tone="caution"
          icon="history"
          title={t('panel.oldRunTitle')}
          message={t('panel.oldRunMessage', { age: formatRelativeTime(firstRun.issuedAt, now) })}
        />
      )}
      <ForecastTable steps={steps} today={today} />
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          describeRun(firstRun),
          ...laterRuns.map((run) =>
            t('panel.laterRun', { run: describeRun(run), time: formatTime(run.startTime) }),
          ),
          t('panel.localTime'),
          steps.some((step) => step.waveM !== null) && t('panel.openWater'),
        ])}
      </Text>
    </>
  );
}
