import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requireMember } from '@/auth/guard';
import { MediaBody, UnsentMediaBody } from '@/media/components/MediaBody';
import type { Media, WarningCategory } from '@/media/types';
import { formatAnswerLines, formatWarningHeading } from '@/media/warningText';
import { type MediaPayload, warningAnswerWrite } from '@/media/writes';
import { enqueueWrite } from '@/sync/actions';
import { EntryStatus } from '@/sync/components/EntryStatus';
import type { QueueEntry } from '@/sync/entries';
import { showUnsavedToast } from '@/sync/feedback';
import { useQueuedWrites } from '@/sync/hooks/useQueue';
import { Card, ChoiceChips, IconDisc, type IconName, layoutStyles, Separator, Text } from '@/ui';

const CATEGORY_ICONS: Record<WarningCategory, IconName> = {
  hazard: 'alert',
  prohibition: 'cancel',
  other: 'exclamation-thick',
};

interface WarningCardProps {
  warning: Media;
  placeName: string;
}

function CategoryHeading({ category }: { category: WarningCategory | null }) {
  return (
    <View style={layoutStyles.row}>
      <IconDisc
        icon={CATEGORY_ICONS[category ?? 'other']}
        size={32}
        color="onWarning"
        backgroundColor="warning"
      />
      <Text role="heading" variant="heading" color="danger" style={layoutStyles.fill}>
        {formatWarningHeading(category)}
      </Text>
    </View>
  );
}

function WarningAnswers({
  warning: { id: mediaId, placeId, answers },
  placeName,
}: WarningCardProps) {
  const { t } = useTranslation('media');
  const entry = useQueuedWrites(warningAnswerWrite)
    .filter(({ payload }) => payload.mediaId === mediaId)
    .at(-1);
  const ownAnswer = entry?.payload.isStillThere ?? answers?.viewerIsStillThere ?? null;

  function sendAnswer(isStillThere: boolean) {
    const answeredAt = new Date().toISOString();
    const payload = { placeId, placeName, mediaId, isStillThere, answeredAt };
    requireMember(() => void enqueueWrite(warningAnswerWrite, payload).catch(showUnsavedToast));
  }

  return (
    <>
      <View>
        <Text variant="label">{t('warnings.question')}</Text>
        {formatAnswerLines(answers).map((line) => (
          <Text key={line} variant="detail" color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
      <ChoiceChips
        label={t('warnings.question')}
        options={[
          { value: 'true', label: t('warnings.stillThere') },
          { value: 'false', label: t('warnings.noLongerThere') },
        ]}
        value={String(ownAnswer)}
        onChange={(value) => sendAnswer(value === 'true')}
      />
      {entry && <EntryStatus entry={entry} />}
    </>
  );
}

export function WarningCard({ warning, placeName }: WarningCardProps) {
  return (
    <Card>
      <CategoryHeading category={warning.warningCategory} />
      <MediaBody media={warning} placeName={placeName} />
      <Separator />
      <WarningAnswers warning={warning} placeName={placeName} />
    </Card>
  );
}

export function UnsentWarningCard({ entry }: { entry: QueueEntry<MediaPayload> }) {
  return (
    <Card>
      <CategoryHeading category={entry.payload.warningCategory} />
      <UnsentMediaBody entry={entry} />
    </Card>
  );
}
