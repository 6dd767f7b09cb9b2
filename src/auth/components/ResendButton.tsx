import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getRequestErrorMessage } from '@/auth/submission';
import { Button, spacing, Text } from '@/ui';

/** Each mail invalidates the previous code, and the server allows few mails per address. */
export const RESEND_COOLDOWN_MS = 30_000;

/** For a LinkRow. Shows its result inline, because a toast would cover the code field. */
export function ResendButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const { t } = useTranslation('auth');
  const [status, setStatus] = useState<'idle' | 'sending' | 'sent'>('idle');
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    if (status !== 'sent') return undefined;
    const timer = setTimeout(() => setStatus('idle'), RESEND_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function resendCode() {
    setStatus('sending');
    setErrorMessage(undefined);
    try {
      await onResend();
      setStatus('sent');
    } catch (error) {
      setStatus('idle');
      setErrorMessage(getRequestErrorMessage(error));
    }
  }

  const message = status === 'sent' ? t('resend.done') : errorMessage;
  return (
    <>
      {message ? (
        <Text
          role="alert"
          variant="detail"
          color={errorMessage ? 'danger' : 'success'}
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
      <Button
        variant="plain"
        size="small"
        label={t('resend.action')}
        isLoading={status === 'sending'}
        isDisabled={status === 'sent'}
        onPress={resendCode}
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { width: '100%', paddingTop: spacing.sm } });
