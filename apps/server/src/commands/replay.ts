import { open } from 'node:fs/promises';
import { type RecordedTrip, recordedTripSchema, replay } from '@city-guide/core/guidance';
import { Command } from 'commander';
import * as z from 'zod';
import { CommandError, reasonOf } from '../errors';

function parseTrip(line: string, where: string): RecordedTrip {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    throw new CommandError(`${where} is not JSON. Give one trip a line, as uncompressed UTF-8 text.`);
  }
  const { data, error } = recordedTripSchema.safeParse(json);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  throw new CommandError(`${where} is not a trip: ${z.core.toDotPath(path) || 'the line'}: ${message}.`);
}

async function* linesOf(file: string): AsyncGenerator<string> {
  try {
    yield* (await open(file)).readLines();
  } catch (error) {
    throw new CommandError(`Cannot read ${file} (${reasonOf(error)}). Give the path of a .jsonl file.`);
  }
}

export const replayCommand = new Command('replay')
  .description(
    "feed recorded trips through the app's guidance, and print when each left its route and arrived",
  )
  .argument('<file>', 'one trip a line, as JSON')
  .action(async (file: string) => {
    let number = 0;
    for await (const line of linesOf(file)) {
      number++;
      // Trimming also drops a byte order mark.
      const text = line.trim();
      if (text) console.log(JSON.stringify(replay(parseTrip(text, `Line ${number} of ${file}`))));
    }
  });
