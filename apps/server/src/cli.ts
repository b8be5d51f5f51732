#!/usr/bin/env node
import { Command } from 'commander';
import { backupCommand } from './commands/backup';
import { bundleCommand } from './commands/bundle';
import { editorCommand } from './commands/editor';
import { importCommand } from './commands/import';
import { replayCommand } from './commands/replay';
import { restoreCommand } from './commands/restore';
import { serveCommand } from './commands/serve';
import { CommandError } from './errors';

const program = new Command('city-guide').description('Runs a city guide and looks after its data.');
for (const command of [
  serveCommand,
  importCommand,
  editorCommand,
  backupCommand,
  restoreCommand,
  bundleCommand,
  replayCommand,
]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(error.message);
  process.exit(1);
}
