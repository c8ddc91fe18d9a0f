import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {z} from 'zod';
import {
  baseEnvironmentSchema,
  parseEnvironment,
} from '../src/config/environment.js';

const devEnvironmentSchema = baseEnvironmentSchema.extend({
  // The dev route signs anyone in, so other machines reach it only on request.
  DEV_HOST: z.string().default('127.0.0.1'),
});

/** Real environment variables override the values in `.env.example`. */
export function loadDevEnvironment(): z.infer<typeof devEnvironmentSchema> {
  const examplePath = new URL('../.env.example', import.meta.url);
  return parseEnvironment(devEnvironmentSchema, {
    ...parseEnv(readFileSync(examplePath, 'utf8')),
    ...process.env,
  });
}
