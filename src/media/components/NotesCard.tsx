import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openAsMember } from '@/auth/guard';
import { MediaBody, UnsentMediaBody } from '@/media/components/MediaBody';
import { useMediaList } from '@/media/hooks/useMediaList';
import type { PlaceSummary } from '@/places/types';
import { ListStatus } from '@/reviews/components/ListStatus';
import { Button, Card, LoadMoreFooter, Separator, spacing } from '@/ui';

const COLLAPSED_NOTE_COUNT = 2;

export function NotesCard({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('media');
  const list = useMediaList(place.id, 'note');
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = isExpanded ? list.items : list.items.slice(0, COLLAPSED_NOTE_COUNT);
  const hasMore = notes.length < list.items.length || list.hasNextPage;
  const isEmpty = notes.length + list.unsentEntries.length === 0;

  return (
    <Card
      title={t('notes.title')}
      trailing={
        <Button
          size="small"
          variant="plain"
          icon="plus"
          label={t('notes.add')}
          aria-label={t('notes.addLabel')}
          onPress={() => openAsMember(`/places/${place.id}/add-note`)}
          style={styles.addButton}
        />
      }
    >
      {list.unsentEntries.map((entry) => (
        <UnsentMediaBody key={entry.id} entry={entry} />
      ))}
      <ListStatus
        status={list.status}
        isEmpty={isEmpty}
        emptyMessage={t('notes.empty')}
        offlineMessage={t('notes.notStored')}
        onRetry={list.refetch}
      />
      {notes.map((note, index) => (
        <Fragment key={note.id}>
          {index + list.unsentEntries.length > 0 && <Separator />}
          <MediaBody media={note} placeName={place.name} />
        </Fragment>
      ))}
      {list.isFetchNextPageError ? (
        <LoadMoreFooter isLoading={list.isFetchingNextPage} hasError onRetry={list.loadMore} />
      ) : (
        hasMore && (
          <Button
            size="small"
            variant="neutral"
            label={t('notes.showMore')}
            isLoading={list.isFetchingNextPage}
            onPress={isExpanded ? list.loadMore : () => setIsExpanded(true)}
          />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ addButton: { margin: -spacing.sm } });
