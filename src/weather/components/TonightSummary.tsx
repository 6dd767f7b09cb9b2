import { useTranslation } from 'react-i18next';

import { Text } from '@/ui';
import { formatOvernightWind } from '@/weather/format';
import { useOvernightShelter } from '@/weather/hooks/useOvernightShelter';
import type { ShelterPlace } from '@/weather/types';

/** One line with tonight's wind at `place`, and the model and age of its forecast. */
export function TonightSummary({ place }: { place: ShelterPlace }) {
  const { t } = useTranslation('weather');
  const { shelter, isLoading, now } = useOvernightShelter(place);

  function getSummary(): string {
    if (isLoading) return t('tonight.loadingForecast');
    if (shelter.result === 'unknown' && shelter.reason !== 'noShelterDirections') {
      return t(`tonight.reasons.${shelter.reason}`);
    }
    return shelter.wind ? formatOvernightWind(shelter.wind, now) : t('tonight.long.gale');
  }

  return (
    <Text variant="detail" color="textSecondary">
      {getSummary()}
    </Text>
  );
}
