import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '@/api/client';
import { useSessionUser } from '@/api/session';
import { refreshAccount, storeAccount } from '@/auth/account';
import { AuthScreen } from '@/auth/components/AuthScreen';
import { CodeField } from '@/auth/components/fields';
import { LinkButton, LinkRow } from '@/auth/components/LinkRow';
import { MemberGate } from '@/auth/components/MemberGate';
import { ResendButton } from '@/auth/components/ResendButton';
import { finishSignIn, postponeVerification } from '@/auth/guard';
import { useWhileMounted } from '@/auth/hooks/useWhileMounted';
import { verificationSchema } from '@/auth/schemas';
import { createSubmitHandler } from '@/auth/submission';
import { playSuccessHaptic, showToast } from '@/ui';

export function VerifyEmailScreen() {
  const { t } = useTranslation('auth');
  const user = useSessionUser();
  return (
    <MemberGate title={t('verify.title')}>
      {user && <VerificationForm email={user.email} isVerified={user.isEmailVerified} />}
    </MemberGate>
  );
}

function VerificationForm({ email, isVerified }: { email: string; isVerified: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const runWhileMounted = useWhileMounted();
  const form = useForm({ resolver: zodResolver(verificationSchema), defaultValues: { code: '' } });
  const { isSubmitting, errors } = form.formState;
  const submit = createSubmitHandler(form, async ({ code }) => {
    try {
      await storeAccount(await unwrapResponse(api.POST('/auth/verify', { body: { email, code } })));
    } catch (error) {
      // A code works once, so the error can follow an attempt whose response was lost.
      void refreshAccount();
      throw error;
    }
    playSuccessHaptic();
    showToast(t('verify.done'), { tone: 'success' });
    runWhileMounted(finishSignIn);
  });

  if (isVerified && !isSubmitting && !form.formState.isSubmitSuccessful) {
    return (
      <AuthScreen
        title={t('verify.done')}
        message={t('verify.doneMessage', { email })}
        submitLabel={t('common:actions.continue')}
        onSubmit={finishSignIn}
      />
    );
  }
  return (
    <AuthScreen
      title={t('verify.title')}
      message={t('verify.message', { email })}
      submitLabel={t('verify.submit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onClose={postponeVerification}
      footer={
        <LinkRow>
          <ResendButton
            onResend={() => unwrapResponse(api.POST('/auth/verify/resend', { body: { email } }))}
          />
          <LinkButton label={t('verify.later')} onPress={postponeVerification} />
        </LinkRow>
      }
    >
      <CodeField control={form.control} name="code" autoFocus onComplete={submit} />
    </AuthScreen>
  );
}
