import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMediaList } from '@/media/hooks/useMediaList';
import { HeaderPicture } from '@/place-detail/components/HeaderPicture';
import { PlaceLinks } from '@/place-detail/components/PlaceLinks';
import { PlaceSections } from '@/place-detail/components/PlaceSections';
import { StatusBarScrim } from '@/place-detail/components/StatusBarScrim';
import { TitleBlock } from '@/place-detail/components/TitleBlock';
import { TopBar } from '@/place-detail/components/TopBar';
import { detailStyles, useHeaderSize } from '@/place-detail/layout';
import type { LoadedPlaceView } from '@/place-detail/types';
import { ReviewItem } from '@/reviews/components/ReviewItem';
import { ReviewsHeading } from '@/reviews/components/ReviewsHeading';
import { usePlaceReviews } from '@/reviews/hooks/usePlaceReviews';
import { createThemedStyles, ListGroupItem, LoadMoreFooter, PagedList, sizes, spacing } from '@/ui';

interface PlaceContentProps {
  view: LoadedPlaceView;
  onRefresh: () => Promise<unknown>;
}

/** One virtualised list: the place is its header, and the reviews are its rows. */
export function PlaceContent({ view, onRefresh }: PlaceContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { place } = view;
  const photos = useMediaList(place.id, 'photo');
  const reviews = usePlaceReviews(place.id);
  const { rows, query } = reviews;
  const collapseOffset = useHeaderSize().height - insets.top - sizes.control;
  const [isCollapsed, setIsCollapsed] = useState(false);

  const header = (
    <>
      <HeaderPicture place={place} photos={photos} />
      <TitleBlock place={place} />
      <PlaceSections view={view} photos={photos} onRetry={onRefresh} />
      <View style={detailStyles.column}>
        <ListGroupItem isFirst isLast={rows.length === 0}>
          <ReviewsHeading place={place} reviews={reviews} />
        </ListGroupItem>
      </View>
    </>
  );
  const footer = (
    <View style={[detailStyles.column, styles.footer]}>
      <LoadMoreFooter
        isLoading={query.isFetchingNextPage}
        hasError={query.isFetchNextPageError}
        onRetry={() => void query.fetchNextPage()}
      />
      {!place.isPending && <PlaceLinks view={view} />}
    </View>
  );

  return (
    <View style={styles.screen}>
      <PagedList
        testID="place-detail"
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={detailStyles.column}>
            <ListGroupItem isFirst={false} isLast={index === rows.length - 1}>
              <ReviewItem row={item} placeName={place.name} />
            </ListGroupItem>
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        hasNextPage={query.hasNextPage}
        isFetchingNextPage={query.isFetchingNextPage}
        isFetchNextPageError={query.isFetchNextPageError}
        onLoadMore={query.fetchNextPage}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: 0,
          paddingTop: 0,
          paddingBottom: insets.bottom + spacing.xl,
        }}
      />
      {!isCollapsed && photos.items.length > 0 && <StatusBarScrim />}
      <TopBar place={place} isCollapsed={isCollapsed} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { paddingTop: spacing.md },
}));
