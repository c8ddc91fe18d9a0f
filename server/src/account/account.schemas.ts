import {z} from 'zod';

const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');

const settingsSchema = z.object({
  plan: z.enum(['free', 'trial', 'plus']).meta({
    id: 'Plan',
    description: 'As the phone reported it; grants nothing.',
  }),
  planExpiresAt: z
    .int()
    .min(0)
    .max(MAX_TIMESTAMP_MS)
    .nullable()
    .describe('Epoch milliseconds.'),
  reminderHour: z.int().min(0).max(23),
  appLock: z.boolean(),
});

export const userSchema = z
  .object({id: z.uuid(), ...settingsSchema.shape})
  .meta({id: 'User'});

export const accountUpdateSchema = settingsSchema
  .partial()
  .meta({id: 'AccountUpdate', description: 'Absent fields keep their value.'});

export type User = z.infer<typeof userSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
