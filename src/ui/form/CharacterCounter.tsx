import { useTranslation } from 'react-i18next';

import { formatCount } from '@/i18n/format';
import { Text } from '@/ui/display/Text';

/** Counts code points, as the server does; `String.length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const characterCount = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'danger' : 'textSecondary'}
      align="right"
      isTabular
    >
      {t('form.characterCount', { length: formatCount(characterCount), limit: formatCount(limit) })}
    </Text>
  );
}
