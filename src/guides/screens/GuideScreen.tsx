import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { GuideLoader } from '@/guides/components/GuideLoader';
import { SectionCard } from '@/guides/components/SectionCard';
import { useGuides } from '@/guides/queries';
import type { Guide } from '@/guides/types';
import { formatDate } from '@/i18n/dates';
import { Button, StackScreen, Text } from '@/ui';

function GuideContent({ guide }: { guide: Guide }) {
  const { t } = useTranslation('guides');
  const { refetch } = useGuides();
  const isModerator = useSessionUser()?.isModerator ?? false;
  const date = formatDate(guide.updatedAt);
  // The emergency section comes first, so that its numbers need no scrolling.
  const sections = [
    ...guide.sections.filter(({ key }) => key === 'emergency'),
    ...guide.sections.filter(({ key }) => key !== 'emergency'),
  ];

  return (
    <StackScreen
      title={guide.name}
      subtitle={t('guide.subtitle')}
      fallbackHref="/guides"
      onRefresh={refetch}
    >
      <Text variant="caption" color="textSecondary">
        {guide.updatedBy
          ? t('guide.edited', { date, name: guide.updatedBy.displayName })
          : t('guide.compiled', { date })}{' '}
        {t('guide.disclaimer')}
      </Text>
      {sections.map((section) => (
        <SectionCard key={section.key} guide={guide} section={section} isEditable={isModerator} />
      ))}
      <Button
        label={t('guide.suggest')}
        icon="message-outline"
        variant="tint"
        onPress={() => router.push('/forum/formalities')}
      />
    </StackScreen>
  );
}

export function GuideScreen() {
  const { countryCode } = useLocalSearchParams<{ countryCode: string }>();
  return (
    <GuideLoader countryCode={countryCode}>{(guide) => <GuideContent guide={guide} />}</GuideLoader>
  );
}
