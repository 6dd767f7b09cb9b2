import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, unwrapResponse } from '@/api/client';
import { setSession } from '@/api/session';
import { AuthScreen } from '@/auth/components/AuthScreen';
import { EmailField, NewPasswordField } from '@/auth/components/fields';
import { LinkButton, LinkRow } from '@/auth/components/LinkRow';
import { replaceSignInScreen } from '@/auth/guard';
import { useInitialEmail } from '@/auth/hooks/useInitialEmail';
import { useWhileMounted } from '@/auth/hooks/useWhileMounted';
import { signUpSchema } from '@/auth/schemas';
import { createSubmitHandler } from '@/auth/submission';
import { CheckboxField, spacing, TextField } from '@/ui';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const runWhileMounted = useWhileMounted();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      displayName: '',
      email: useInitialEmail(),
      password: '',
      acceptedTerms: false,
    },
  });
  const submit = createSubmitHandler(form, async (body) => {
    await setSession(await unwrapResponse(api.POST('/auth/signup', { body })));
    runWhileMounted(() => router.replace('/verify-email'));
  });

  return (
    <AuthScreen
      title={t('signUp.title')}
      message={t('signUp.message')}
      submitLabel={t('signUp.submit')}
      onSubmit={submit}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <LinkRow prompt={t('signUp.signInPrompt')}>
          <LinkButton
            label={t('signIn.submit')}
            onPress={() => replaceSignInScreen('/sign-in', form.getValues('email'))}
          />
        </LinkRow>
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="done"
      />
      <View>
        <CheckboxField control={form.control} name="acceptedTerms" label={t('signUp.terms')} />
        <View style={styles.legalLinks}>
          <LinkButton label={t('signUp.readTerms')} onPress={() => router.push('/terms')} />
          <LinkButton label={t('signUp.readPrivacy')} onPress={() => router.push('/privacy')} />
        </View>
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  // The left margin aligns the links with the checkbox's label.
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: 30, marginBottom: -spacing.sm },
});
