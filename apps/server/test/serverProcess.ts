import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PACKAGE_ROOT } from '../src/paths';
import { databaseEnv, dropDatabase } from './testDatabase';

export const CLI = join(PACKAGE_ROOT, 'bin', 'city-guide.cjs');

export interface ServerProcess {
  url: string;
  dataDir: string;
  pid: number;
  output: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export interface ServerProcessOptions {
  city?: string;
  /** Kept after the server stops. Without it, a temporary folder is made and removed. */
  dataDir?: string;
  apiOnly?: boolean;
  env?: NodeJS.ProcessEnv;
}

/** Starts the built `city-guide serve` on a free port, and resolves once it has printed its address. */
export async function spawnServer(options: ServerProcessOptions = {}): Promise<ServerProcess> {
  const dataDir = options.dataDir ?? mkdtempSync(join(tmpdir(), 'city-guide-'));
  const args = [
    ...(options.city ? ['--city', options.city] : []),
    ...(options.apiOnly ? ['--api-only'] : []),
  ];
  const child = spawn(process.execPath, [CLI, 'serve', '--port', '0', '--data', dataDir, ...args], {
    env: { ...process.env, RATE_LIMIT: 'off', ...(await databaseEnv(dataDir)), ...options.env },
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec(String(chunk));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    await exited;
    if (options.dataDir) return;
    await dropDatabase(dataDir);
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { url, dataDir, pid: child.pid!, output: () => output, stop };
}
