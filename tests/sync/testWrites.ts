import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { defineWrite } from '@/sync/definitions';

const payloadSchema = z.object({ text: z.string(), parentId: z.string().optional() });

type Payload = z.infer<typeof payloadSchema>;

/** Stands for the server in every test write. */
export const sendMock = jest.fn<Promise<{ id: string }>, [Payload, { idempotencyKey: string }]>();

const baseDefinition = {
  payloadSchema,
  send: sendMock,
  describe: ({ text }: Payload) => ({ icon: 'note-outline' as const, title: 'Note', text }),
};

export const noteWrite = defineWrite({
  ...baseDefinition,
  kind: 'test-note',
  getCreatedId: ({ id }: { id: string }) => id,
});

export const editWrite = defineWrite({
  ...baseDefinition,
  kind: 'test-edit',
  getOrderingKey: () => 'one resource',
  fold: (earlier: Payload, later: Payload) => ({ text: `${earlier.text}+${later.text}` }),
});

export const uploadWrite = defineWrite({
  ...baseDefinition,
  kind: 'test-upload',
  isUpload: true,
  maxRetries: 3,
});

export function createApiError(status: number, code: string) {
  return new ApiError(status, { code, message: code });
}

export function getSentTexts() {
  return sendMock.mock.calls.map(([payload]) => payload.text);
}
