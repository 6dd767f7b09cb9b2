import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDistance, getDistanceMeters, METERS_PER_NAUTICAL_MILE } from '@/geo';
import { confirmAndMerge } from '@/moderation/actions';
import { ActionButton } from '@/moderation/components/ActionButton';
import { ComparisonTable } from '@/moderation/merge/ComparisonTable';
import type { PlaceDetail } from '@/places/types';
import {
  Banner,
  BottomBar,
  Button,
  goBack,
  layoutStyles,
  ListGroup,
  ListRow,
  Section,
  StackScreen,
} from '@/ui';

const MAX_EXPECTED_DISTANCE_METERS = METERS_PER_NAUTICAL_MILE / 2;

const EFFECTS = [
  { name: 'content', icon: 'swap-horizontal' },
  { name: 'fields', icon: 'form-textbox' },
  { name: 'links', icon: 'link-variant' },
] as const;

type Props = {
  /** The first stays, until the moderator swaps them. */
  places: [PlaceDetail, PlaceDetail];
  onChooseAnother(): void;
};

export function MergeReview({ places: [first, second], onChooseAnother }: Props) {
  const { t } = useTranslation('moderation');
  const [isSwapped, setIsSwapped] = useState(false);
  const [keptPlace, duplicate] = isSwapped ? [second, first] : [first, second];
  const distanceMeters = getDistanceMeters(keptPlace, duplicate);
  const names = { duplicate: duplicate.name, kept: keptPlace.name };
  const isKeptPlaceHidden = keptPlace.status === 'hidden';

  async function mergeAndClose() {
    if (await confirmAndMerge(duplicate, keptPlace)) goBack(`/places/${keptPlace.id}`);
  }

  return (
    <StackScreen
      title={t('merge.title')}
      subtitle={t('merge.distance', { distance: formatDistance(distanceMeters) })}
      fallbackHref="/moderation"
      footer={
        <BottomBar>
          <ActionButton
            icon="call-merge"
            label={t('merge.submit')}
            isDisabled={isKeptPlaceHidden}
            action={mergeAndClose}
          />
        </BottomBar>
      }
    >
      {isKeptPlaceHidden && <Banner tone="caution" message={t('merge.hiddenWarning', names)} />}
      {distanceMeters > MAX_EXPECTED_DISTANCE_METERS && (
        <Banner tone="caution" message={t('merge.distanceWarning')} />
      )}
      <View style={layoutStyles.wrap}>
        <Button
          variant="tint"
          size="small"
          icon="swap-horizontal"
          label={t('merge.swap')}
          onPress={() => setIsSwapped(!isSwapped)}
        />
        <Button
          variant="plain"
          size="small"
          label={t('merge.chooseAnother')}
          onPress={onChooseAnother}
        />
      </View>
      <ComparisonTable keptPlace={keptPlace} duplicate={duplicate} />
      <Section title={t('merge.effectsTitle')}>
        <ListGroup>
          {EFFECTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`merge.effects.${name}.title`)}
              subtitle={t(`merge.effects.${name}.message`, names)}
            />
          ))}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
