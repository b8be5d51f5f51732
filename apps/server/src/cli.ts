#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { CommandError } from './errors';
import { PACKAGE_ROOT } from './paths';

const COMMANDS = new Map<string, () => Promise<Command>>([
  ['serve', async () => (await import('./commands/serve')).serveCommand],
  ['import', async () => (await import('./commands/import')).importCommand],
  ['editor', async () => (await import('./commands/editor')).editorCommand],
  ['backup', async () => (await import('./commands/backup')).backupCommand],
  ['restore', async () => (await import('./commands/restore')).restoreCommand],
  ['bundle', async () => (await import('./commands/bundle')).bundleCommand],
  ['replay', async () => (await import('./commands/replay')).replayCommand],
]);

const { version } = JSON.parse(readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8')) as {
  version: string;
};
const program = new Command('city-guide')
  .version(version)
  .description('Runs a city guide and looks after its data.');
// Only the help needs them all. A command that is named starts without the others' libraries.
const named = COMMANDS.get(process.argv[2] ?? '');
for (const load of named ? [named] : COMMANDS.values()) program.addCommand(await load());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(error.message);
  process.exit(1);
}
