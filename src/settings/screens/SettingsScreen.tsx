import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEPTH_UNITS } from '@/geo';
import { NavigationNotice } from '@/notice/components/NavigationNotice';
import { setDepthUnit, setThemeSetting, THEME_SETTINGS, useSettings } from '@/settings/store';
import { Card, Logo, Section, SegmentedControl, spacing, StackScreen, Text } from '@/ui';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { depthUnit, theme } = useSettings();
  return (
    <StackScreen title={t('title')} fallbackHref="/profile">
      <Section title={t('depth.title')}>
        <Card>
          <SegmentedControl
            label={t('depth.title')}
            options={DEPTH_UNITS.map((value) => ({ value, label: t(`depth.${value}`) }))}
            value={depthUnit}
            onChange={setDepthUnit}
          />
          <Text variant="caption" color="textSecondary">
            {t('depth.hint')}
          </Text>
        </Card>
      </Section>
      <Section title={t('theme.title')}>
        <Card>
          <SegmentedControl
            label={t('theme.title')}
            options={THEME_SETTINGS.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={theme}
            onChange={setThemeSetting}
          />
          <Text variant="caption" color="textSecondary">
            {t('theme.hint')}
          </Text>
        </Card>
      </Section>
      <NavigationNotice />
      <View style={styles.version}>
        <Logo size={40} />
        <Text variant="caption" color="textSecondary">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
