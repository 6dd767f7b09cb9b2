import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import { Tag } from '@/ui';
import {
  formatMissingVariables,
  formatVerdict,
  formatWind,
  VERDICT_STYLES,
} from '@/weather/format';
import { useOvernightShelter } from '@/weather/hooks/useOvernightShelter';
import type { ShelterPlace } from '@/weather/types';

interface TonightTagProps {
  place: ShelterPlace;
  /** `row` is the result alone, `heading` adds "tonight", and `card` also adds the wind. */
  variant: 'row' | 'heading' | 'card';
}

export function TonightTag({ place, variant }: TonightTagProps) {
  const { t } = useTranslation('weather');
  const { shelter, isLoading } = useOvernightShelter(place);
  if (isLoading) return <Tag label={t('tonight.loading')} />;

  const { wind } = shelter;
  const cardWind = variant === 'card' && shelter.result !== 'unknown' ? wind : null;
  const label = joinDetails([
    formatVerdict(shelter, variant !== 'row'),
    cardWind && formatWind(cardWind),
    cardWind && formatMissingVariables(cardWind),
    shelter.result !== 'unknown' && wind?.isSample && t('tonight.sample'),
  ]);
  return <Tag label={label} {...VERDICT_STYLES[shelter.result]} />;
}
