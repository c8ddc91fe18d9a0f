import {execFileSync} from 'node:child_process';

const url = new URL(
  process.env.DATABASE_URL ?? 'postgres://morral:morral@127.0.0.1:5432',
);
url.pathname = 'morral_e2e';

export const DATABASE_URL = url.href;

export function dumpDatabase() {
  return execFileSync('pg_dump', ['--data-only', DATABASE_URL], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
