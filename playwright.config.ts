import {defineConfig} from '@playwright/test';
import {createBaseConfig} from './test/e2e/support/config';

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://morral:morral@127.0.0.1:5432',
);
databaseUrl.pathname = 'morral_e2e';

// The ports and the database differ from those of `npm run dev`.
export default defineConfig(
  createBaseConfig({
    name: 'e2e',
    previewPort: 5174,
    api: {port: 3001, databaseUrl: databaseUrl.href},
  }),
);
