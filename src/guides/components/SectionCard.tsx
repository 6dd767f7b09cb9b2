import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyContacts } from '@/guides/components/EmergencyContacts';
import { SourceLinks } from '@/guides/components/SourceLinks';
import type { Guide, GuideSection } from '@/guides/types';
import {
  Card,
  IconButton,
  IconDisc,
  type IconName,
  layoutStyles,
  Separator,
  spacing,
  Text,
} from '@/ui';

const SECTION_ICONS: Record<GuideSection['key'], IconName> = {
  entry: 'passport',
  permits: 'file-certificate-outline',
  fees: 'cash-multiple',
  weather: 'weather-windy',
  emergency: 'lifebuoy',
};

interface SectionCardProps {
  guide: Guide;
  section: GuideSection;
  isEditable: boolean;
}

export function SectionCard({ guide, section, isEditable }: SectionCardProps) {
  const { t } = useTranslation('guides');
  const numbers = section.key === 'emergency' ? guide.rescueNumbers : [];
  const citations = [...numbers, section].flatMap((item) => item.sources);
  const sources = [...new Map(citations.map((source) => [source.url, source])).values()];
  return (
    <Card>
      <View style={layoutStyles.row}>
        <IconDisc icon={SECTION_ICONS[section.key]} size={32} />
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {section.title}
        </Text>
        {isEditable && (
          <View style={styles.edit}>
            <IconButton
              icon="pencil-outline"
              color="accent"
              label={t('guide.editSection', { section: section.title })}
              onPress={() =>
                router.push(`/guides/${guide.countryCode}/edit?section=${section.key}`)
              }
            />
          </View>
        )}
      </View>
      {section.key === 'emergency' && <EmergencyContacts numbers={numbers} />}
      {section.body.split(/\n{2,}/).map((paragraph, index) => (
        <Text
          key={index}
          selectable
          color={section.hasVerifiedFacts ? 'textPrimary' : 'textSecondary'}
        >
          {paragraph}
        </Text>
      ))}
      {sources.length > 0 && (
        <View style={styles.sources}>
          <Separator />
          <SourceLinks sources={sources} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  edit: { margin: -spacing.sm },
  sources: { gap: spacing.xs, marginBottom: -spacing.sm },
});
