import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportedPhoto } from '@/moderation/components/ReportedPhoto';
import type { ModeratedItem } from '@/moderation/items';
import { Byline } from '@/auth/components/Byline';
import { layoutStyles, Stars, Tag, Text } from '@/ui';

/** The item as its author published it. */
export function ItemContent({ item }: { item: ModeratedItem }) {
  const { t } = useTranslation(['moderation', 'media']);
  const { author, stars, warningCategory, storageKey, text } = item;
  return (
    <>
      {author ? (
        <Byline author={author} time={item.createdAt} />
      ) : (
        <Text variant="detail" color="textSecondary">
          {t('queue.openData')}
        </Text>
      )}
      {stars ? <Stars value={stars} /> : null}
      {warningCategory ? (
        <View style={layoutStyles.wrap}>
          <Tag tone="danger" icon="alert" label={t(`media:categories.${warningCategory}`)} />
        </View>
      ) : null}
      {storageKey ? <ReportedPhoto key={storageKey} storageKey={storageKey} /> : null}
      {text ? <Text>{text}</Text> : null}
    </>
  );
}
