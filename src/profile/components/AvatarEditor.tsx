import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { SessionUser } from '@/api/session';
import { requireMember } from '@/auth/guard';
import { PickFailureBanner } from '@/media/components/PickFailureBanner';
import { pickPhoto, type PickOutcome } from '@/media/pickPhoto';
import type { PhotoSource } from '@/platform/types';
import { deleteAvatar, uploadAvatar } from '@/profile/actions';
import { MemberAvatar } from '@/auth/components/MemberAvatar';
import { ActionMenu, Banner, Button, type MenuAction, showToast, spacing } from '@/ui';

/** `source` is null to remove the avatar. Returns null in that case. */
async function changeAvatar(source: PhotoSource | null): Promise<PickOutcome | null> {
  if (source === null) {
    await deleteAvatar();
    return null;
  }
  const outcome = await pickPhoto(source);
  if (outcome.status === 'stored') await uploadAvatar(outcome.photoPath);
  return outcome;
}

/** Saves at once, independently of the form around it. */
export function AvatarEditor({ user }: { user: SessionUser }) {
  const { t } = useTranslation('profile');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: changeAvatar,
    // The default mode would pause while offline instead of reporting an error.
    networkMode: 'always',
    onSuccess(outcome) {
      if (outcome === null) showToast(t('avatar.removed'), { tone: 'success' });
      if (outcome?.status === 'stored') showToast(t('avatar.saved'), { tone: 'success' });
    },
  });

  const actions: MenuAction[] = [
    {
      label: t('avatar.gallery'),
      icon: 'image-multiple-outline',
      onPress: () => mutate('gallery'),
    },
    { label: t('avatar.camera'), icon: 'camera-outline', onPress: () => mutate('camera') },
  ];
  if (user.avatarUrl) {
    actions.push({
      label: t('avatar.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => mutate(null),
    });
  }

  return (
    <>
      <View style={styles.editor}>
        <MemberAvatar member={user} size={104} />
        <Button
          variant="tint"
          size="small"
          icon="camera-outline"
          label={t(user.avatarUrl ? 'avatar.change' : 'avatar.add')}
          isLoading={isPending}
          onPress={() => requireMember(() => setIsMenuOpen(true))}
        />
        <ActionMenu
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={t('avatar.title')}
          actions={actions}
        />
      </View>
      {data?.status === 'failed' && <PickFailureBanner failure={data.failure} />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({ editor: { alignItems: 'center', gap: spacing.md } });
