import {defineConfig} from '@playwright/test';
import {createBaseConfig} from './test/e2e/support/config';
import {DATABASE_URL} from './test/e2e/support/database';

// The ports and the database differ from those of `npm run dev`.
export default defineConfig(
  createBaseConfig({
    name: 'e2e',
    previewPort: 5174,
    api: {port: 3001, databaseUrl: DATABASE_URL},
  }),
);
