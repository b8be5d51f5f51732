// HANDOVER
import { Command } from 'commander';

export const bundleCommand = new Command('bundle');
