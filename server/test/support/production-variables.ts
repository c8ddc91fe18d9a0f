import {generateKeyPairSync} from 'node:crypto';

export function generatePrivateKeyPem(namedCurve = 'P-256'): string {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve});
  return privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
}

export const PRODUCTION_VARIABLES = {
  DATABASE_URL: 'postgres://db.example/morral',
  PORT: '8080',
  TRUSTED_PROXY_COUNT: '1',
  APPLE_BUNDLE_ID: 'com.example.app',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: generatePrivateKeyPem(),
};
