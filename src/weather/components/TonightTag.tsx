import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import { Tag } from '@/ui';
import {
  formatMissingVariables,
  formatVerdict,
  formatWind,
  formatWindAndGusts,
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

  const cardWind = variant === 'card' ? shelter.wind : null;
  // Under a heading, `TonightSummary` labels sample data.
  const usesWind = cardWind !== null || (variant === 'row' && shelter.result !== 'unknown');
  const isSevere = shelter.result === 'gale' || shelter.result === 'strongWind';
  const label = joinDetails([
    formatVerdict(shelter, variant !== 'row'),
    // An open result names its own direction, which can differ from the strongest wind's.
    cardWind && shelter.result !== 'open' && (isSevere ? formatWindAndGusts : formatWind)(cardWind),
    cardWind && formatMissingVariables(cardWind),
    usesWind && shelter.wind?.isSample && t('tonight.sample'),
  ]);
  return <Tag label={label} {...VERDICT_STYLES[shelter.result]} />;
}
