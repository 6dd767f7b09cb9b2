import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { confirmAndRevert } from '@/moderation/actions';
import { ActionButton } from '@/moderation/components/ActionButton';
import { useIsModerator } from '@/reports/hooks/useIsModerator';
import { layoutStyles } from '@/ui';

export function RevertButton({ edit }: { edit: Schemas['PlaceEditResponse'] }) {
  const { t } = useTranslation('moderation');
  if (!useIsModerator() || edit.isReverted) return null;
  return (
    <View style={layoutStyles.wrap}>
      <ActionButton
        key={edit.id}
        variant="tint"
        size="small"
        icon="undo"
        label={t('revert.action')}
        action={() => confirmAndRevert(edit.id)}
      />
    </View>
  );
}
