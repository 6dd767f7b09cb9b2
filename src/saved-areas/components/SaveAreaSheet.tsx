import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getContentStatus } from '@/api/queryView';
import { type Bounds, clampBounds } from '@/geo';
import { AreaStatus } from '@/saved-areas/components/AreaStatus';
import { AreaSummary } from '@/saved-areas/components/AreaSummary';
import { SaveAreaForm } from '@/saved-areas/components/SaveAreaForm';
import { isAreaTooLarge } from '@/saved-areas/estimate';
import { useAreaEstimate } from '@/saved-areas/hooks/useAreaEstimate';
import { useSavedAreas } from '@/saved-areas/store';
import { Button, ContentState, EmptyState, Sheet, SkeletonRows, Text } from '@/ui';

interface SaveAreaSheetProps {
  bounds: Bounds;
  isOpen: boolean;
  onClose: () => void;
}

export function SaveAreaSheet({ bounds, isOpen, onClose }: SaveAreaSheetProps) {
  const { t } = useTranslation('savedAreas');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDimmed={false}
      title={t('save.title')}
      message={t('save.message')}
    >
      <SheetContent initialBounds={bounds} onClose={onClose} />
    </Sheet>
  );
}

/** Mounts each time the sheet opens, and keeps the bounds of that moment. */
function SheetContent({ initialBounds, onClose }: { initialBounds: Bounds; onClose: () => void }) {
  const { t } = useTranslation(['savedAreas', 'common']);
  const [bounds] = useState(() => clampBounds(initialBounds));
  const [areaId, setAreaId] = useState<string>();
  const area = useSavedAreas().find(({ id }) => id === areaId);
  const query = useAreaEstimate(bounds);

  if (area) {
    const isUnderway = area.requestedAt !== null && !area.failure;
    return (
      <>
        <AreaSummary area={area} />
        <AreaStatus area={area} />
        {!area.failure && (
          <Text variant="detail" color="textSecondary">
            {t(isUnderway ? 'save.continues' : 'save.complete')}
          </Text>
        )}
        <Button label={t(isUnderway ? 'save.hide' : 'common:actions.done')} onPress={onClose} />
      </>
    );
  }
  if (isAreaTooLarge(query.error)) {
    return (
      <EmptyState
        isCompact
        icon="magnify-plus-outline"
        title={t('save.tooLargeTitle')}
        message={t('save.tooLargeMessage')}
        action={{ label: t('save.backToMap'), onPress: onClose }}
      />
    );
  }
  return (
    <ContentState
      isCompact
      status={getContentStatus(query)}
      skeleton={<SkeletonRows count={3} />}
      offlineMessage={t('save.offline')}
      onRetry={query.refetch}
    >
      {query.data && (
        <SaveAreaForm
          bounds={bounds}
          baseEstimate={query.data.estimate}
          freeBytes={query.data.freeBytes}
          onSaved={setAreaId}
        />
      )}
    </ContentState>
  );
}
