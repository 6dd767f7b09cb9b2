import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requireMember } from '@/auth/guard';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import type { LoadedPlaceView } from '@/place-detail/types';
import { ReportSheet } from '@/reports/components/ReportSheet';
import { useIsModerator } from '@/reports/hooks/useIsModerator';
import { ListGroup, ListRow, Text } from '@/ui';

/** The country guide, the history, reporting and the source of a place that the server has. */
export function PlaceLinks({ view }: { view: LoadedPlaceView }) {
  const { t } = useTranslation(['placeDetail', 'chart', 'moderation']);
  const isModerator = useIsModerator();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { id, countryCode, countryName } = view.place;
  const detail = view.status === 'data' ? view.place : undefined;
  const editedAt = detail && detail.version > 1 ? detail.updatedAt : undefined;
  const origin = detail?.source
    ? t('source', { source: joinDetails([detail.source, detail.license]) })
    : detail && t('addedBySailor');

  return (
    <>
      <ListGroup>
        <ListRow
          icon="book-open-page-variant-outline"
          title={t('guide', { country: countryName })}
          subtitle={t('guideSubtitle')}
          onPress={() => router.push(`/guides/${countryCode}`)}
        />
        <ListRow
          icon="history"
          title={t('history')}
          subtitle={editedAt && t('edited', { age: formatRelativeTime(editedAt) })}
          onPress={() => router.push(`/places/${id}/history`)}
        />
        <ListRow
          icon="flag-outline"
          title={t('report')}
          onPress={() => requireMember(() => setIsReportOpen(true))}
        />
        {isModerator && (
          <ListRow
            icon="call-merge"
            title={t('moderation:merge.action')}
            subtitle={t('moderation:merge.moderatorsOnly')}
            onPress={() => router.push(`/moderation/merge/${id}`)}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {[origin, t('chartSource', { source: t('chart:attribution.chart') }), t('disclaimer')]
          .filter(Boolean)
          .join('\n')}
      </Text>
      <ReportSheet
        targetType="place"
        targetId={id}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
