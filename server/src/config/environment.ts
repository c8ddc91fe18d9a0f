import {createPrivateKey, type KeyObject} from 'node:crypto';
import {z} from 'zod';

function createIntegerSchema(max: number): z.ZodType<number> {
  const error = `must be an integer from 0 to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, {error})
    .transform(Number)
    .refine(value => value <= max, {error});
}

function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Many secret stores hold a single line, with "\n" in place of line breaks.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the PEM text of a .p8 key');
    return z.NEVER;
  }
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {error: 'must be a postgres:// URL'}),
});

export const baseEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: createIntegerSchema(65_535),
});

export const productionEnvironmentSchema = baseEnvironmentSchema
  .extend({
    TRUSTED_PROXY_COUNT: createIntegerSchema(10),
    APPLE_BUNDLE_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: z
      .string()
      .transform(parsePrivateKey)
      .refine(key => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', {
        error: 'must be a P-256 key',
      }),
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_REDIRECT_URI: z.url({error: 'must be a URL'}).optional(),
  })
  .refine(values => !values.APPLE_SERVICES_ID || values.APPLE_REDIRECT_URI, {
    path: ['APPLE_REDIRECT_URI'],
    error: 'is required with APPLE_SERVICES_ID',
  });

/** Throws an error that names every invalid variable and quotes no value. */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: NodeJS.ProcessEnv,
): Environment {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value),
  );
  const result = schema.safeParse(nonEmptyVariables, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}
