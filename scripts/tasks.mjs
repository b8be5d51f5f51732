import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { precompress } from './precompress.mjs';
import { npm, ROOT } from './run.mjs';
import { whenChanged } from './stamp.mjs';

const BUILDS = {
  server: { task: 'Building the server', workspace: 'apps/server' },
  admin: { task: 'Building the back office', workspace: 'apps/backoffice' },
  web: { task: 'Building the app preview (a few minutes the first time)', workspace: 'apps/mobile' },
};

/** @returns {void} */
export function install() {
  whenChanged('node_modules/.installed', ['package-lock.json'], () => {
    const command = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
    npm('Installing packages', [...command, '--include=dev', '--no-audit', '--no-fund']);
  });
}

/**
 * Builds each named part into dist/, unless its sources are unchanged. No names means all parts.
 * @param {string[]} parts
 * @returns {void}
 */
export function build(parts) {
  install();
  for (const [part, { task, workspace }] of Object.entries(BUILDS)) {
    if (parts.length > 0 && !parts.includes(part)) continue;
    whenChanged(`dist/${part}/.built`, [workspace, 'packages/core', 'package-lock.json'], () => {
      npm(task, ['run', '--silent', 'build', '--workspace', workspace], { quiet: true });
      if (part !== 'server') precompress(join(ROOT, 'dist', part));
    });
  }
}
