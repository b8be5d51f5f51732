import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Keeps the build tools from calling home or downloading what we do not use. */
const QUIET_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SENTRYCLI_SKIP_DOWNLOAD: '1' };

/**
 * Runs npm, and exits if it fails. Its output goes to stderr, which leaves stdout to the command's result.
 * @param {string} task What to call it in progress and error lines.
 * @param {string[]} args
 * @param {{ quiet?: boolean }} [options] A quiet task shows its output only if it fails.
 * @returns {void}
 */
export function npm(task, args, { quiet = false } = {}) {
  console.error(`${task}…`);
  const { status, stdout, stderr } = spawnSync('npm', args, {
    cwd: ROOT,
    env: { ...process.env, ...QUIET_TOOLS },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : ['ignore', 2, 2],
    maxBuffer: Infinity,
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  if (quiet) console.error(`${stdout}${stderr}`);
  console.error(`${task} failed. The cause is above; run the same command again once it is fixed.`);
  process.exit(1);
}
