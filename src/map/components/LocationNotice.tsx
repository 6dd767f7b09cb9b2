import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoticePill } from '@/map/components/NoticePill';
import type { LocationProblem } from '@/map/hooks/useBoatLocator';
import { getAdapters } from '@/platform/adapters';
import { Banner, spacing } from '@/ui';

interface LocationNoticeProps {
  problem: LocationProblem | null;
  isAwaitingFix: boolean;
  onDismiss(): void;
}

export function LocationNotice({ problem, isAwaitingFix, onDismiss }: LocationNoticeProps) {
  const { t } = useTranslation(['map', 'common']);
  if (isAwaitingFix) return <NoticePill icon="crosshairs" message={t('notices.awaitingFix')} />;
  if (problem === null) return null;
  return (
    <View style={styles.banner}>
      <Banner
        isFloating
        icon="crosshairs-off"
        title={t(`notices.${problem}Title`)}
        message={t(`notices.${problem}Message`)}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () => void getAdapters().openSettings(),
        }}
        onDismiss={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
