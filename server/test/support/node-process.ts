import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {expect, onTestFinished} from 'vitest';

/** Runs Node in the server's directory, with only the given variables. */
export function spawnNode(args: string[], variables: Record<string, string>) {
  const child = spawn(process.execPath, args, {
    cwd: new URL('../..', import.meta.url),
    env: {NODE_NO_WARNINGS: '1', ...variables},
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([code]) => ({code, output}));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  return {
    exit,
    sendSigterm: () => child.kill('SIGTERM'),
    waitForOutput: (text: string) => expect.poll(() => output).toContain(text),
  };
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
