import { z } from 'zod';

import { backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { i18n } from '@/i18n';
import { invalidateAllQueries } from '@/reports/invalidation';
import { defineWrite } from '@/sync/definitions';

const targetTypeSchema = z.enum(['place', 'review', 'media', 'post', 'thread']);

export type ReportTarget = { targetType: z.infer<typeof targetTypeSchema>; targetId: string };

export const reportWrite = defineWrite({
  kind: 'report',
  payloadSchema: z.object({
    targetType: targetTypeSchema,
    targetId: z.string(),
    reason: z.string(),
  }),
  send: (body, { idempotencyKey }) =>
    unwrapResponse(
      backgroundApi.POST('/reports', { body, headers: withIdempotencyKey(idempotencyKey) }),
    ),
  // This report may be the one that hides the item.
  onSent: invalidateAllQueries,
  describe: ({ reason }) => ({
    icon: 'flag-outline',
    title: i18n.t('reports:report.pendingTitle'),
    text: reason,
  }),
});
