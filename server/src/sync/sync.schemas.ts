import {z} from 'zod';
import {
  MAX_CHANGES_PER_PAGE,
  MAX_CIPHERTEXT_LENGTH,
  MAX_REMOTE_KEYS_PER_RECORD,
} from '../config/limits.js';
import {uuidSchema, withLengthLimit} from '../http/validation.js';

const changeSchema = z
  .object({
    id: uuidSchema,
    updatedAt: z.int().min(0).describe('Epoch milliseconds.'),
    deleted: z.boolean(),
    ciphertext: withLengthLimit(
      z.base64().min(1).max(MAX_CIPHERTEXT_LENGTH),
      MAX_CIPHERTEXT_LENGTH,
      'record_too_large',
    ).describe('Base64. A tombstone has one too.'),
    remoteKeys: withLengthLimit(
      z.array(uuidSchema).max(MAX_REMOTE_KEYS_PER_RECORD),
      MAX_REMOTE_KEYS_PER_RECORD,
      'too_many_remote_keys',
    ).describe('Files that the record refers to. Dropped from a tombstone.'),
  })
  .meta({id: 'Change'});

export const pushRequestSchema = z
  .object({
    keyId: uuidSchema,
    changes: withLengthLimit(
      z.array(changeSchema).max(MAX_CHANGES_PER_PAGE),
      MAX_CHANGES_PER_PAGE,
      'too_many_changes',
    ).describe(
      'Of several changes with one `id`, only the first with the greatest ' +
        '`updatedAt` counts.',
    ),
  })
  .meta({id: 'PushRequest'});

export const pushResponseSchema = z
  .object({
    staleIds: z
      .array(uuidSchema)
      .describe(
        'Ids of changes that lost to the stored copy: it has a greater ' +
          '`updatedAt`, or an equal one with a different `ciphertext`, ' +
          '`deleted` or `remoteKeys`. An identical repeat is not stale.',
      ),
    missingRemoteKeys: z
      .array(uuidSchema)
      .describe(
        'Files that the server lacks, among the `remoteKeys` of pushed ' +
          'changes whose `updatedAt` is at least the stored one.',
      ),
  })
  .meta({id: 'PushResponse'});

export const pullQuerySchema = z.object({
  since: z
    .string()
    .optional()
    .describe('A previous `cursor`. Absent or empty starts at the beginning.'),
});

export const pullResponseSchema = z
  .object({
    changes: z.array(changeSchema),
    cursor: z.string().describe('Opaque. Send it as the next `since`.'),
    hasMore: z.boolean(),
  })
  .meta({id: 'PullResponse'});

export type Change = z.infer<typeof changeSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
