import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE_CONFIG = '--config dev/preview/vite.config.mts';

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!path) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH`,
    );
  }
  return path;
}

interface ConfigOptions {
  /** Names the build and output directories. */
  name: string;
  previewPort: number;
  /** Without it, no API server starts. */
  api?: {port: number; databaseUrl: string};
}

function getWebServers({
  name,
  previewPort,
  api,
}: ConfigOptions): PlaywrightTestConfig['webServer'] {
  const buildOptions = `${VITE_CONFIG} --outDir ../../build/${name}`;
  const preview = {
    command: `vite build ${buildOptions} --logLevel warn && vite preview ${buildOptions} --port ${previewPort}`,
    url: `http://localhost:${previewPort}`,
    timeout: 180_000,
  };
  if (!api) {
    return [preview];
  }
  const apiBaseUrl = `http://127.0.0.1:${api.port}`;
  return [
    {...preview, env: {API_BASE_URL: apiBaseUrl}},
    {
      command: 'npm run dev --prefix server',
      url: `${apiBaseUrl}/health`,
      env: {DATABASE_URL: api.databaseUrl, PORT: String(api.port)},
    },
  ];
}

/** With PREVIEW_URL set, the tests use that running preview and start nothing. */
export function createBaseConfig(options: ConfigOptions): PlaywrightTestConfig {
  const {PREVIEW_URL, CI} = process.env;
  // Sample dates are computed in this process, and must match the browser's.
  process.env.TZ = 'Europe/Madrid';
  return {
    testDir: `test/${options.name}`,
    testMatch: '*.spec.ts',
    outputDir: `test-results/${options.name}`,
    forbidOnly: Boolean(CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 90_000,
    expect: {timeout: 15_000},
    webServer: PREVIEW_URL ? [] : getWebServers(options),
    use: {
      baseURL: PREVIEW_URL ?? `http://localhost:${options.previewPort}`,
      viewport: {width: 390, height: 844},
      locale: 'es-ES',
      timezoneId: 'Europe/Madrid',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-background-networking',
          '--disable-component-update',
          '--disable-domain-reliability',
          '--disable-gpu',
          '--disable-sync',
          '--no-pings',
          '--lang=es-ES',
        ],
      },
    },
  };
}
