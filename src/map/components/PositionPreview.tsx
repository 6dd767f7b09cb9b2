import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates, type Position } from '@/geo';
import { CourseFromBoat } from '@/map/components/CourseFromBoat';
import { openAddPlace } from '@/map/navigation';
import { Button, IconButton, layoutStyles, spacing, Text } from '@/ui';

export function PositionPreview({ position, onClose }: { position: Position; onClose(): void }) {
  const { t } = useTranslation(['map', 'common']);
  return (
    <View style={styles.content}>
      <View style={[layoutStyles.row, styles.header]}>
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="rowTitle" isTabular>
            {formatCoordinates(position)}
          </Text>
          <CourseFromBoat to={position} fallback={t('card.position')} />
        </View>
        <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
      </View>
      <Button
        variant="tint"
        icon="plus"
        label={t('card.addHere')}
        onPress={() => openAddPlace(position)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { marginRight: -spacing.sm },
});
