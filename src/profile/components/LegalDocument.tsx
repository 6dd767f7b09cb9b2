import { useTranslation } from 'react-i18next';

import { ContactCard } from '@/profile/components/ContactCard';
import { Banner, Card, type IconName, StackScreen, Text } from '@/ui';

interface LegalDocumentProps {
  name: 'terms' | 'privacy' | 'contact';
  icon: IconName;
}

/** Shows one document of the `legal` namespace, followed by the contact address. */
export function LegalDocument({ name, icon }: LegalDocumentProps) {
  const { t } = useTranslation('legal');
  const sections = t(`${name}.sections`, { returnObjects: true });
  return (
    <StackScreen title={t(`${name}.title`)} fallbackHref="/profile">
      <Banner tone="accent" icon={icon} message={t(`${name}.summary`)} />
      {sections.map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <ContactCard />
    </StackScreen>
  );
}
