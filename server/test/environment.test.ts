import {describe, expect, it} from 'vitest';
import {
  parseEnvironment,
  productionEnvironmentSchema,
} from '../src/config/environment.js';
import {
  generatePrivateKeyPem,
  PRODUCTION_VARIABLES,
} from './support/production-variables.js';

function parseWith(overrides: NodeJS.ProcessEnv) {
  return parseEnvironment(productionEnvironmentSchema, {
    ...PRODUCTION_VARIABLES,
    ...overrides,
  });
}

describe('the production environment', () => {
  it.each(Object.keys(PRODUCTION_VARIABLES))('requires %s', name => {
    expect(() => parseWith({[name]: ''})).toThrow(
      new Error(`Invalid configuration: ${name} is missing`),
    );
  });

  it.each([
    ['PORT must be an integer from 0 to 65535', {PORT: '70000'}],
    ['PORT must be an integer from 0 to 65535', {PORT: 'http'}],
    ['DATABASE_URL must be a postgres:// URL', {DATABASE_URL: 'db.example'}],
    [
      'APPLE_PRIVATE_KEY must be the PEM text of a .p8 key',
      {APPLE_PRIVATE_KEY: 'secret'},
    ],
    [
      'APPLE_PRIVATE_KEY must be a P-256 key',
      {APPLE_PRIVATE_KEY: generatePrivateKeyPem('P-384')},
    ],
    [
      'APPLE_REDIRECT_URI is required with APPLE_SERVICES_ID',
      {APPLE_SERVICES_ID: 'com.example.web'},
    ],
  ])('reports that %s', (problem, overrides) => {
    expect(() => parseWith(overrides)).toThrow(
      new Error(`Invalid configuration: ${problem}`),
    );
  });

  it('reads a private key with escaped line breaks', () => {
    const singleLinePem = generatePrivateKeyPem().replaceAll('\n', '\\n');

    const environment = parseWith({APPLE_PRIVATE_KEY: singleLinePem});

    expect(environment.APPLE_PRIVATE_KEY.type).toBe('private');
  });
});
