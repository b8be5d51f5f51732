import type * as z from 'zod';
import { CommandError } from './errors';

/** Checks a part's settings in the environment. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined])),
  );
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new CommandError(`Correct or unset the setting ${String(path[0])}. ${message}.`);
}
