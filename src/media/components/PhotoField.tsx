import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PickFailureBanner } from '@/media/components/PickFailureBanner';
import { UnsentPhoto } from '@/media/components/UnsentPhoto';
import type { MediaValues } from '@/media/mediaForm';
import {
  type PickFailure,
  type PickOutcome,
  pickPhoto,
  recoverPendingPhoto,
} from '@/media/pickPhoto';
import { removeUnqueuedPhoto } from '@/media/writes';
import type { PhotoSource } from '@/platform/types';
import {
  ActionTileRow,
  createThemedStyles,
  Field,
  FloatingButton,
  radii,
  spacing,
  useTheme,
} from '@/ui';

interface PhotoFieldProps {
  control: Control<MediaValues>;
  isOptional: boolean;
}

export function PhotoField({ control, isOptional }: PhotoFieldProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'photoPath' });
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  function replacePhoto(photoPath: string | null) {
    void removeUnqueuedPhoto(field.value);
    field.onChange(photoPath);
  }

  function applyOutcome(outcome: PickOutcome) {
    setFailure(outcome.status === 'failed' ? outcome.failure : null);
    if (outcome.status === 'stored') replacePhoto(outcome.photoPath);
  }

  async function pickFromSource(source: PhotoSource) {
    setIsPicking(true);
    applyOutcome(await pickPhoto(source));
    setIsPicking(false);
  }

  const onRecovered = useEffectEvent(applyOutcome);
  useEffect(() => {
    void recoverPendingPhoto().then((outcome) => onRecovered(outcome));
  }, []);

  return (
    <Field
      label={t('form.photoLabel')}
      hint={t('form.photoHint')}
      error={fieldState.error?.message}
      isOptional={isOptional}
    >
      {field.value ? (
        <View>
          <UnsentPhoto
            photoPath={field.value}
            accessibilityLabel={t('form.chosenPhoto')}
            style={styles.preview}
          />
          <View style={styles.removeButton}>
            <FloatingButton
              icon="trash-can-outline"
              label={t('form.removePhoto')}
              onPress={() => replacePhoto(null)}
            />
          </View>
        </View>
      ) : isPicking ? (
        <ActivityIndicator
          aria-label={t('form.preparing')}
          color={colors.accent}
          style={styles.progress}
        />
      ) : (
        <ActionTileRow
          actions={[
            {
              icon: 'image-multiple-outline',
              label: t('form.gallery'),
              onPress: () => void pickFromSource('gallery'),
            },
            {
              icon: 'camera-outline',
              label: t('form.camera'),
              onPress: () => void pickFromSource('camera'),
            },
          ]}
        />
      )}
      {failure && <PickFailureBanner failure={failure} />}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { aspectRatio: 4 / 3, borderRadius: radii.card, backgroundColor: colors.fill },
  removeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  progress: { height: 60, borderRadius: radii.card, backgroundColor: colors.fill },
}));
