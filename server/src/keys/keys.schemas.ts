import {z} from 'zod';
import {uuidSchema} from '../http/validation.js';

const keyMaterialSchema = z.base64().min(1).max(1024);

export const accountKeySchema = z
  .object({
    keyId: uuidSchema,
    wrappedKey: keyMaterialSchema,
    kdf: z
      .object({
        salt: keyMaterialSchema,
        memoryKib: z.int32().positive(),
        passes: z.int32().positive(),
        parallelism: z.int32().positive(),
      })
      .meta({
        id: 'KdfParameters',
        description: 'Argon2id parameters of the wrapping key.',
      }),
  })
  .meta({id: 'AccountKey'});

export type AccountKey = z.infer<typeof accountKeySchema>;
