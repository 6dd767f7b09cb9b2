import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { getContentStatus } from '@/api/queryView';
import { contactQueryOptions } from '@/profile/queries';
import { Button, Card, ContentState, layoutStyles, showToast, SkeletonText, Text } from '@/ui';

export function ContactCard() {
  const { t } = useTranslation('legal');
  const query = useQuery(contactQueryOptions);
  const email = query.data?.email;
  return (
    <Card title={t('contact.cardTitle')}>
      <ContentState
        isCompact
        status={getContentStatus(query, !email)}
        skeleton={<SkeletonText lineCount={2} />}
        empty={<Text color="textSecondary">{t('contact.missing')}</Text>}
        onRetry={query.refetch}
      >
        {email ? <ContactAddress email={email} /> : null}
      </ContentState>
    </Card>
  );
}

function ContactAddress({ email }: { email: string }) {
  const { t } = useTranslation('legal');

  async function copyAddress() {
    await setStringAsync(email);
    showToast(t('contact.copied'), { tone: 'success' });
  }

  return (
    <>
      <Text selectable>{email}</Text>
      <View style={layoutStyles.wrap}>
        <Button
          variant="tint"
          size="small"
          icon="email-outline"
          label={t('contact.write')}
          // openURL rejects on a device with no mail app.
          onPress={() => Linking.openURL(`mailto:${email}`).catch(copyAddress)}
        />
        <Button
          variant="neutral"
          size="small"
          icon="content-copy"
          label={t('contact.copy')}
          onPress={copyAddress}
        />
      </View>
    </>
  );
}
