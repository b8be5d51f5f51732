import { Command, InvalidArgumentError } from 'commander';
import type { ServeOptions } from '../server';
import { withCityOptions } from './cityOptions';

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Give a number up to 65535, or 0 for any free port.');
}

export const serveCommand = withCityOptions(new Command('serve'))
  .description('serve a city: the API, the app preview and the back office')
  .option('--port <n>', 'the port, or 0 for any free one', parsePort, 8080)
  .option('--host <address>', 'the address to listen on; 0.0.0.0 lets other machines in', '127.0.0.1')
  .option('--api-only', 'serve no web pages')
  // Loaded here, so that the other commands start without the server's libraries.
  .action(async (options: ServeOptions) => (await import('../server')).serve(options));
