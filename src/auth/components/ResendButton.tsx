import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRequestErrorMessage } from '@/auth/submission';
import { Button, showToast } from '@/ui';

/** Each mail invalidates the previous code, and the server allows few mails per address. */
export const RESEND_COOLDOWN_MS = 30_000;

export function ResendButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const { t } = useTranslation('auth');
  const [status, setStatus] = useState<'idle' | 'sending' | 'sent'>('idle');

  useEffect(() => {
    if (status !== 'sent') return undefined;
    const timer = setTimeout(() => setStatus('idle'), RESEND_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function resendCode() {
    setStatus('sending');
    try {
      await onResend();
      setStatus('sent');
      showToast(t('resend.done'), { tone: 'success' });
    } catch (error) {
      setStatus('idle');
      showToast(getRequestErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <Button
      variant="plain"
      size="small"
      label={t(status === 'sent' ? 'resend.sent' : 'resend.action')}
      icon={status === 'sent' ? 'check' : undefined}
      isLoading={status === 'sending'}
      isDisabled={status === 'sent'}
      onPress={resendCode}
    />
  );
}
