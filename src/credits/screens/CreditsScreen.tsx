import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CREDIT_SECTIONS } from '@/credits/sources';
import {
  Icon,
  layoutStyles,
  ListGroup,
  ListRow,
  openLink,
  Section,
  spacing,
  StackScreen,
  Tag,
  Text,
} from '@/ui';

export function CreditsScreen() {
  const { t } = useTranslation('credits');

  return (
    <StackScreen title={t('title')} fallbackHref="/profile">
      <Text color="textSecondary">{t('introduction')}</Text>
      {CREDIT_SECTIONS.map((section) => (
        <Section key={section.key} title={t(`sections.${section.key}`)}>
          <ListGroup>
            {section.sources.map(({ key, url }) => (
              <ListRow
                key={key}
                role="link"
                title={t(`sources.${key}.name`)}
                subtitle={t(`sources.${key}.description`)}
                hasChevron={false}
                onPress={() => openLink(url)}
              >
                <View style={[layoutStyles.row, styles.license]}>
                  <Tag label={t(`sources.${key}.license`)} />
                  <Icon name="open-in-new" size={18} color="textSecondary" />
                </View>
              </ListRow>
            ))}
          </ListGroup>
        </Section>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  license: { justifyContent: 'space-between', marginTop: 6, marginBottom: spacing.xs },
});
