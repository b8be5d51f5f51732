// HANDOVER
import { Command } from 'commander';

export const editorCommand = new Command('editor');
