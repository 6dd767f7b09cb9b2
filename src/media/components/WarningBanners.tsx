import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import { UnderReviewNotices } from '@/media/components/UnderReviewNotices';
import { useMediaList } from '@/media/hooks/useMediaList';
import { formatAnswerLines, formatWarningHeading, formatWarningTitle } from '@/media/warningText';
import { usePlaceSummary } from '@/places/hooks/usePlaceSummary';
import type { PlaceSummary } from '@/places/types';
import { Banner, Text } from '@/ui';

const MAX_BANNER_COUNT = 2;

export function WarningBanners({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('media');
  const list = useMediaList(place.id, 'warning');
  const { status, items, unsentEntries, categoriesUnderReview } = list;
  // The index is synced without opening the place, so it can know of a newer warning.
  const indexedCount = usePlaceSummary(place.id)?.warningCount ?? 0;
  const isIncomplete =
    status === 'data' && list.isStale && !list.hasNextPage && indexedCount > items.length;
  const openWarnings = () => router.push(`/places/${place.id}/warnings`);
  const otherCount = Math.max(items.length, place.warningCount) - MAX_BANNER_COUNT;

  // The place's own count is known without the list, so "not loaded" never looks like "none".
  function renderMissingList(reason: 'loading' | 'offline' | 'error') {
    const message = t(`warnings.missing.${reason}`);
    if (place.warningCount > 0) {
      const title = t('warnings.unknownCount', { count: place.warningCount });
      return <Banner tone="warning" title={title} message={message} onPress={openWarnings} />;
    }
    return reason === 'loading' ? null : (
      <Banner tone="caution" message={message} onPress={openWarnings} />
    );
  }

  return (
    <>
      {status !== 'data' && renderMissingList(status)}
      {isIncomplete && (
        <Banner
          tone="warning"
          title={t('warnings.unknownCount', { count: indexedCount })}
          message={t('warnings.incomplete')}
        />
      )}
      {unsentEntries.map(({ id, payload }) => (
        <Banner
          key={id}
          tone="warning"
          title={joinDetails([formatWarningHeading(payload.warningCategory), t('warnings.unsent')])}
          message={payload.caption}
          onPress={openWarnings}
        />
      ))}
      {items.slice(0, MAX_BANNER_COUNT).map((warning) => (
        <Banner
          key={warning.id}
          tone="warning"
          title={formatWarningTitle(warning)}
          message={warning.caption}
          onPress={openWarnings}
        >
          {formatAnswerLines(warning.answers).map((line) => (
            <Text key={line} variant="caption" color="onWarning">
              {line}
            </Text>
          ))}
        </Banner>
      ))}
      {items.length > MAX_BANNER_COUNT && (
        <Banner
          tone="warning"
          message={t('warnings.otherCount', { count: otherCount })}
          onPress={openWarnings}
        />
      )}
      <UnderReviewNotices categories={categoriesUnderReview} />
    </>
  );
}
