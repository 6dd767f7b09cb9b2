import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type SessionUser, useSessionUser } from '@/api/session';
import { MemberGate } from '@/auth/components/MemberGate';
import { useWhileMounted } from '@/auth/hooks/useWhileMounted';
import { createSubmitHandler } from '@/auth/submission';
import { updateProfile } from '@/profile/actions';
import { AvatarEditor } from '@/profile/components/AvatarEditor';
import { profileSchema } from '@/profile/schemas';
import { useDraft } from '@/sync/hooks/useDraft';
import { FormScreen, goBack, playSuccessHaptic, showToast, Text, TextField } from '@/ui';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const user = useSessionUser();
  return <MemberGate title={t('edit.title')}>{user && <ProfileForm user={user} />}</MemberGate>;
}

function ProfileForm({ user }: { user: SessionUser }) {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const runWhileMounted = useWhileMounted();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName,
      boatName: user.boatName ?? '',
      homePort: user.homePort ?? '',
    },
  });
  const draft = useDraft(form, 'profile');
  const submit = createSubmitHandler(form, async (values) => {
    await updateProfile(values);
    draft.clear();
    playSuccessHaptic();
    showToast(t('edit.saved'), { tone: 'success' });
    runWhileMounted(() => goBack('/profile'));
  });

  return (
    <FormScreen
      title={t('edit.title')}
      fallbackHref="/profile"
      submitLabel={t('common:actions.save')}
      onSubmit={submit}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      isDirty={form.formState.isDirty}
      onDiscard={draft.clear}
    >
      <AvatarEditor user={user} />
      <TextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label={t('auth:fields.displayName')}
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('boatName')}
      />
      <TextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="boatName"
        label={t('edit.boatName')}
        isOptional
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('homePort')}
      />
      <TextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="homePort"
        label={t('edit.homePort')}
        isOptional
        returnKeyType="done"
      />
      <Text variant="caption" color="textSecondary">
        {t('edit.visibility')}
      </Text>
    </FormScreen>
  );
}
