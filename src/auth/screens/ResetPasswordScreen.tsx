import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '@/api/client';
import { setSession } from '@/api/session';
import { AuthScreen } from '@/auth/components/AuthScreen';
import { CodeField, EmailField, NewPasswordField } from '@/auth/components/fields';
import { LinkButton, LinkRow } from '@/auth/components/LinkRow';
import { ResendButton } from '@/auth/components/ResendButton';
import { finishSignIn, replaceSignInScreen } from '@/auth/guard';
import { useInitialEmail } from '@/auth/hooks/useInitialEmail';
import { useWhileMounted } from '@/auth/hooks/useWhileMounted';
import { resetConfirmationSchema, resetRequestSchema } from '@/auth/schemas';
import { createSubmitHandler } from '@/auth/submission';
import { playSuccessHaptic, showToast } from '@/ui';

async function requestResetCode(email: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/reset', { body: { email } }));
}

export function ResetPasswordScreen() {
  const [email, setEmail] = useState(useInitialEmail());
  const [hasCode, setHasCode] = useState(false);

  function openConfirmationStep(submittedEmail: string) {
    setEmail(submittedEmail);
    setHasCode(true);
  }

  return hasCode ? (
    <ConfirmationStep email={email} onBack={() => setHasCode(false)} />
  ) : (
    <RequestStep initialEmail={email} onNext={openConfirmationStep} />
  );
}

interface RequestStepProps {
  initialEmail: string;
  onNext: (email: string) => void;
}

function RequestStep({ initialEmail, onNext }: RequestStepProps) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = createSubmitHandler(form, async ({ email }) => {
    await requestResetCode(email);
    onNext(email);
  });

  return (
    <AuthScreen
      title={t('reset.title')}
      message={t('reset.message')}
      submitLabel={t('reset.submit')}
      onSubmit={submit}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <LinkRow>
          <LinkButton
            label={t('reset.hasCode')}
            onPress={form.handleSubmit(({ email }) => onNext(email))}
          />
          <LinkButton
            label={t('reset.backToSignIn')}
            onPress={() => replaceSignInScreen('/sign-in', form.getValues('email'))}
          />
        </LinkRow>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </AuthScreen>
  );
}

function ConfirmationStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('auth');
  const runWhileMounted = useWhileMounted();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = createSubmitHandler(form, async (values) => {
    await setSession(
      await unwrapResponse(api.POST('/auth/reset/confirm', { body: { email, ...values } })),
    );
    playSuccessHaptic();
    showToast(t('reset.done'), { tone: 'success' });
    runWhileMounted(finishSignIn);
  });

  return (
    <AuthScreen
      title={t('reset.confirmTitle')}
      message={t('reset.confirmMessage', { email })}
      submitLabel={t('reset.confirmSubmit')}
      onSubmit={submit}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <LinkRow>
          <ResendButton onResend={() => requestResetCode(email)} />
          <LinkButton label={t('reset.changeEmail')} onPress={onBack} />
        </LinkRow>
      }
    >
      <CodeField
        control={form.control}
        name="code"
        autoFocus
        onComplete={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </AuthScreen>
  );
}
