import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { reportWrite, type ReportTarget } from '@/reports/writes';
import { submitWrite } from '@/sync/actions';
import { showWriteOutcome } from '@/sync/feedback';
import {
  Banner,
  Button,
  ChoiceField,
  countCharacters,
  MultilineField,
  Sheet,
  useIsCompactHeight,
} from '@/ui';

const REASONS = ['incorrect', 'duplicate', 'abusive', 'spam', 'privacy', 'other'] as const;
const MAX_DETAILS_LENGTH = 500;

const formSchema = z.object({
  reason: z.enum(REASONS, i18n.t('reports:report.reasonRequired')),
  details: z
    .string()
    .trim()
    .refine(
      (details) => countCharacters(details) <= MAX_DETAILS_LENGTH,
      i18n.t('reports:report.detailsTooLong', { limit: MAX_DETAILS_LENGTH }),
    ),
});

type Props = ReportTarget & { isOpen: boolean; onClose(): void };

export function ReportSheet({ targetType, targetId, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { details: '' } });
  const { errors, isSubmitting } = form.formState;
  // In a short window the field's own error is scrolled out of view.
  const footerError = useIsCompactHeight() ? (errors.root ?? errors.reason) : errors.root;

  const submitReport = form.handleSubmit(async ({ reason, details }) => {
    const text = [t(`reasons.${reason}`), details].filter(Boolean).join(': ');
    const outcome = await submitWrite(reportWrite, { targetType, targetId, reason: text });
    if (showWriteOutcome(outcome, form, t('report.sent'))) {
      form.reset();
      onClose();
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('report.title')}
      message={t('report.message')}
      footer={
        <>
          {footerError?.message ? <Banner tone="danger" message={footerError.message} /> : null}
          <Button label={t('report.submit')} onPress={submitReport} isLoading={isSubmitting} />
        </>
      }
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reasonLabel')}
        options={REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <MultilineField
        control={form.control}
        name="details"
        label={t('report.detailsLabel')}
        characterLimit={MAX_DETAILS_LENGTH}
        isOptional
      />
    </Sheet>
  );
}
