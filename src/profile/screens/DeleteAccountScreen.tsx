import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '@/api/client';
import { MemberGate } from '@/auth/components/MemberGate';
import { useWhileMounted } from '@/auth/hooks/useWhileMounted';
import { deleteLocalMemberData } from '@/auth/signOut';
import { createSubmitHandler } from '@/auth/submission';
import { getAdapters } from '@/platform/adapters';
import { IconLine } from '@/profile/components/IconLine';
import { accountDeletionSchema } from '@/profile/schemas';
import { useOwnEntries } from '@/sync/hooks/useQueue';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  goBack,
  PasswordField,
  showToast,
  StackScreen,
} from '@/ui';

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  return (
    <MemberGate title={t('links.deletion')}>
      <DeletionForm />
    </MemberGate>
  );
}

function DeletionForm() {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const runWhileMounted = useWhileMounted();
  const unsentCount = useOwnEntries().length;
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const errorMessage = form.formState.errors.root?.message;
  const submit = createSubmitHandler(form, async (body) => {
    const isConfirmed = await getAdapters().confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapResponse(api.DELETE('/me', { body }));
    runWhileMounted(() => goBack('/profile'));
    await deleteLocalMemberData();
    showToast(t('deletion.done'));
  });

  return (
    <StackScreen
      title={t('links.deletion')}
      fallbackHref="/profile"
      footer={
        <BottomBar>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            variant="danger"
            label={t('deletion.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </BottomBar>
      }
    >
      <Card title={t('deletion.removedTitle')}>
        <IconLine icon="account-off-outline" iconColor="danger" text={t('deletion.profile')} />
        <IconLine icon="heart-off-outline" iconColor="danger" text={t('deletion.lists')} />
        {unsentCount > 0 && (
          <IconLine
            icon="cloud-off-outline"
            iconColor="danger"
            text={t('deletion.unsent', { count: unsentCount })}
          />
        )}
      </Card>
      <Card title={t('deletion.keptTitle')}>
        <IconLine icon="map-marker-check-outline" text={t('deletion.content')} />
        <IconLine icon="information-outline" text={t('deletion.contentHint')} />
      </Card>
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth:fields.password')}
          hint={t('deletion.passwordHint')}
          returnKeyType="done"
        />
      </Card>
    </StackScreen>
  );
}
