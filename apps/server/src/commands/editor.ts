import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';
import { emailSchema, passwordSchema } from '@city-guide/core/wire';
import { Command } from 'commander';
import type * as z from 'zod';
import type * as Editors from '../admin/editors';
import type { Database } from '../db/database';
import { CommandError } from '../errors';
import { type CityOptions, withCityOptions } from './cityOptions';

function checked(schema: z.ZodType<string>, value: string): string {
  const { data, error } = schema.safeParse(value);
  if (error) throw new CommandError(`${error.issues[0]?.message}.`);
  return data;
}

/** Typed unseen, or piped in. An option would leave it in the shell's history and the process list. */
async function readPassword(): Promise<string> {
  const terminal = process.stdin.isTTY;
  if (terminal) process.stderr.write('Password for the editor (not shown): ');
  const output = new Writable({ write: (_chunk, _encoding, done) => done() });
  const lines = createInterface({ input: process.stdin, output, terminal });
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) process.stderr.write('\n');
  if (first.done) throw new CommandError('No password was given. Type it at the prompt, or pipe it in.');
  return first.value;
}

async function withEditors<T>(
  options: CityOptions,
  work: (editors: typeof Editors, db: Database) => Promise<T>,
): Promise<T> {
  const [editors, { openCity }] = await Promise.all([import('../admin/editors'), import('./openCity')]);
  const { db } = await openCity(options);
  return work(editors, db).finally(() => db.destroy());
}

const add = withCityOptions(new Command('add'))
  .description("make an editor, or set an editor's password anew; the password is read from standard input")
  .argument('<email>')
  .action(async (address: string, options: CityOptions) => {
    const email = checked(emailSchema, address);
    const password = checked(passwordSchema, await readPassword());
    await withEditors(options, ({ addEditor }, db) => addEditor(db, { email, password }));
    console.log(`${email} can now sign in at /admin with that password.`);
  });

const remove = withCityOptions(new Command('remove'))
  .description("turn an editor's account into an ordinary one")
  .argument('<email>')
  .action(async (address: string, options: CityOptions) => {
    const email = checked(emailSchema, address);
    if (!(await withEditors(options, ({ removeEditor }, db) => removeEditor(db, email))))
      throw new CommandError(`${email} is not an editor. "editor list" shows who is.`);
    console.log(`${email} is no longer an editor.`);
  });

const list = withCityOptions(new Command('list'))
  .description("print the editors' addresses")
  .action(async (options: CityOptions) => {
    for (const email of await withEditors(options, ({ listEditors }, db) => listEditors(db)))
      console.log(email);
  });

export const editorCommand = new Command('editor')
  .description('manage who may use the back office')
  .addCommand(add)
  .addCommand(remove)
  .addCommand(list);
