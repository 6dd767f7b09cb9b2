import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GuideSource } from '@/guides/types';
import { joinDetails } from '@/i18n/format';
import { Icon, layoutStyles, openLink, sizes, spacing, Text, Touchable } from '@/ui';

export function SourceLinks({ sources }: { sources: GuideSource[] }) {
  const { t } = useTranslation('guides');
  if (sources.length === 0) return null;

  return (
    <View>
      {sources.map(({ title, url, year, isOfficial }, index) => (
        <Touchable key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
          <Icon
            isInline
            name={isOfficial ? 'check-decagram' : 'open-in-new'}
            size={16}
            color="accent"
          />
          <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
            <Text variant="caption" weight="medium" color="accent">
              {title}
            </Text>
            {' · '}
            {joinDetails([isOfficial && t('source.official'), String(year ?? t('source.undated'))])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
});
