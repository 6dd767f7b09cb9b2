import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavouriteButton } from '@/favourites/components/FavouriteButton';
import { exportPlaceAsGpx } from '@/favourites/gpxExport';
import { copyCoordinates, shareCoordinates } from '@/place-detail/sharing';
import type { PlaceSummary } from '@/places/types';
import { ActionMenu, FloatingButton, goBack, layoutStyles, ScreenHeader, spacing } from '@/ui';

interface TopBarProps {
  place: PlaceSummary;
  /** True once the header picture has scrolled out of view. */
  isCollapsed: boolean;
}

/** Floating buttons over the header picture, which become a title bar as it scrolls away. */
export function TopBar({ place, isCollapsed }: TopBarProps) {
  const { t } = useTranslation(['placeDetail', 'common', 'favourites']);
  const insets = useSafeAreaInsets();
  const [isShareMenuOpen, setIsShareMenuOpen] = useState(false);

  return (
    <View style={styles.bar}>
      {isCollapsed ? (
        <ScreenHeader title={place.name} trailing={<FavouriteButton place={place} />} />
      ) : (
        <View style={[styles.buttons, { paddingTop: insets.top + spacing.xs }]}>
          <FloatingButton icon="chevron-left" label={t('common:actions.back')} onPress={goBack} />
          <View style={layoutStyles.row}>
            <FloatingButton
              icon="export-variant"
              label={t('share.title')}
              onPress={() => setIsShareMenuOpen(true)}
            />
            <FavouriteButton place={place} variant="floating" />
          </View>
        </View>
      )}
      <ActionMenu
        isOpen={isShareMenuOpen}
        onClose={() => setIsShareMenuOpen(false)}
        title={place.name}
        actions={[
          {
            icon: 'export-variant',
            label: t('share.position'),
            onPress: () => void shareCoordinates(place),
          },
          {
            icon: 'content-copy',
            label: t('share.copy'),
            onPress: () => void copyCoordinates(place),
          },
          {
            icon: 'download-outline',
            label: t('favourites:export.place'),
            onPress: () => void exportPlaceAsGpx(place),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
