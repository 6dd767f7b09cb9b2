import { useTranslation } from 'react-i18next';

import { MapStylePicker } from '@/map/components/MapStylePicker';
import { Sheet } from '@/ui';

interface LayersSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function LayersSheet({ isOpen, onClose }: LayersSheetProps) {
  const { t } = useTranslation('map');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isDimmed={false} title={t('layers.title')}>
      <MapStylePicker />
    </Sheet>
  );
}
