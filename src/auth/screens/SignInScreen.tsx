import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { api, unwrapResponse } from '@/api/client';
import { sessionState, setSession } from '@/api/session';
import { AuthScreen } from '@/auth/components/AuthScreen';
import { EmailField } from '@/auth/components/fields';
import { LinkButton, LinkRow } from '@/auth/components/LinkRow';
import { finishSignIn, replaceSignInScreen } from '@/auth/guard';
import { useInitialEmail } from '@/auth/hooks/useInitialEmail';
import { useWhileMounted } from '@/auth/hooks/useWhileMounted';
import { signInSchema } from '@/auth/schemas';
import { createSubmitHandler } from '@/auth/submission';
import { PasswordField, playSuccessHaptic, spacing } from '@/ui';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { expiredUserId } = useSnapshot(sessionState);
  const runWhileMounted = useWhileMounted();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: useInitialEmail(), password: '' },
  });
  const submit = createSubmitHandler(form, async (body) => {
    await setSession(await unwrapResponse(api.POST('/auth/signin', { body })));
    playSuccessHaptic();
    runWhileMounted(finishSignIn);
  });

  return (
    <AuthScreen
      title={t('signIn.title')}
      message={t(expiredUserId ? 'signIn.expired' : 'signIn.message')}
      submitLabel={t('signIn.submit')}
      onSubmit={submit}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <LinkRow prompt={t('signIn.signUpPrompt')}>
          <LinkButton
            label={t('signIn.signUp')}
            onPress={() => replaceSignInScreen('/sign-up', form.getValues('email'))}
          />
        </LinkRow>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <View style={styles.resetLink}>
          <LinkButton
            label={t('signIn.reset')}
            onPress={() => replaceSignInScreen('/reset-password', form.getValues('email'))}
          />
        </View>
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginRight: -spacing.sm, marginBottom: -spacing.sm },
});
