import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters } from '@/places/filters/filters';
import { FilterSheet } from '@/places/filters/FilterSheet';
import { useFilters } from '@/places/filters/store';
import { FloatingButton } from '@/ui';

export function FilterButton() {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);
  const count = countActiveFilters(useFilters());
  return (
    <>
      <FloatingButton
        icon="tune-variant"
        label={count > 0 ? t('controls.activeFilters', { count }) : t('controls.filters')}
        badgeCount={count}
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
