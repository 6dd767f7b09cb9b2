import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount } from '@/i18n/format';
import {
  getAmenityOptions,
  getCompassOptions,
  getServiceOptions,
  getTypeOptions,
} from '@/places/facts';
import { countActiveFilters, filterPlaces, type PlaceFilters } from '@/places/filters/filters';
import { RatingSlider } from '@/places/filters/RatingSlider';
import { applyFilters, resetFilters, useFilters } from '@/places/filters/store';
import { usePlaces } from '@/places/hooks/usePlaces';
import { useIsAreaStored } from '@/places/index/state';
import { Button, ChipGroup, Field, type Option, Sheet } from '@/ui';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Edits a copy of the filters. Apply saves it, and closing the sheet in any other way drops it. */
export function FilterSheet({ isOpen, onClose }: FilterSheetProps) {
  const { t } = useTranslation('places');
  const appliedFilters = useFilters();
  const [changedFilters, setChangedFilters] = useState<PlaceFilters | null>(null);
  const filters = changedFilters ?? appliedFilters;
  const changeFilters = (changes: Partial<PlaceFilters>) =>
    setChangedFilters({ ...filters, ...changes });

  function closeSheet() {
    setChangedFilters(null);
    onClose();
  }

  function clearFilters() {
    resetFilters();
    setChangedFilters(null);
  }

  function submitFilters() {
    applyFilters(filters);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDimmed={false}
      title={t('filters.title')}
      trailing={
        <Button
          label={t('filters.reset')}
          variant="plain"
          size="small"
          isDisabled={countActiveFilters(filters) + countActiveFilters(appliedFilters) === 0}
          onPress={clearFilters}
        />
      }
      footer={<ApplyButton filters={filters} onPress={submitFilters} />}
    >
      <FilterGroup
        label={t('fields.type')}
        options={getTypeOptions()}
        values={filters.types}
        onChange={(types) => changeFilters({ types })}
      />
      <FilterGroup
        label={t('fields.services')}
        options={getServiceOptions()}
        values={filters.services}
        onChange={(services) => changeFilters({ services })}
      />
      <FilterGroup
        label={t('fields.amenities')}
        options={getAmenityOptions()}
        values={filters.amenities}
        onChange={(amenities) => changeFilters({ amenities })}
      />
      <RatingSlider
        value={filters.minRating}
        onChange={(minRating) => changeFilters({ minRating })}
      />
      <FilterGroup
        label={t('fields.shelterFrom')}
        hint={t('filters.shelterHint')}
        options={getCompassOptions()}
        columnCount={4}
        values={filters.shelterFrom}
        onChange={(shelterFrom) => changeFilters({ shelterFrom })}
      />
    </Sheet>
  );
}

interface FilterGroupProps<Value extends string> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  columnCount?: number;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

function FilterGroup<Value extends string>({ hint, ...chipProps }: FilterGroupProps<Value>) {
  return (
    <Field label={chipProps.label} hint={hint}>
      <ChipGroup {...chipProps} />
    </Field>
  );
}

function ApplyButton({ filters, onPress }: { filters: PlaceFilters; onPress: () => void }) {
  const { t } = useTranslation('places');
  const places = usePlaces();
  const isCountComplete = useIsAreaStored();
  const count = useMemo(() => filterPlaces(places, filters).length, [places, filters]);
  const key = isCountComplete ? 'filters.apply' : 'filters.applyIncomplete';
  return <Button label={t(key, { count, countText: formatCount(count) })} onPress={onPress} />;
}
