import { randomInt } from 'node:crypto';
import { inLanguage } from '@city-guide/core/text';
import { type PasswordReset, RESET_CODE_LENGTH, type ResetRequest, type User } from '@city-guide/core/wire';
import type { Database } from '../db/schema';
import { ApiError } from '../errors';
import type { Services } from '../services';
import type { Mail } from './mailer';
import { hashPassword, verifyPassword } from './passwords';
import { findByEmail, toUser } from './users';

const CODE_MINUTES = 30;

const WORDING = {
  ja: (city: string, code: string) => ({
    subject: `【${city}】パスワード再設定の確認コード`,
    text: `アプリに次の確認コードを入力してください。有効期限は${CODE_MINUTES}分です。\n\n${code}\n\nお心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。\n`,
  }),
  en: (city: string, code: string) => ({
    subject: `${city}: your code for a new password`,
    text: `Type this code into the app within ${CODE_MINUTES} minutes.\n\n${code}\n\nIf you did not ask for it, ignore this mail. Your password stays as it is.\n`,
  }),
};

/** Replaces the account's code with a new one, and gives the mail that carries it. Undefined if there is no account. */
export async function prepareResetMail(
  { db, folder }: Pick<Services, 'db' | 'folder'>,
  { email, language = 'ja' }: ResetRequest,
): Promise<Mail | undefined> {
  const account = await findByEmail(db, email);
  if (!account) return undefined;
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  // A short code needs a slow hash, as a password does.
  const reset = { code_hash: await hashPassword(code), expires_at: Date.now() + CODE_MINUTES * 60_000 };
  await db
    .insertInto('password_resets')
    .values({ user_id: account.id, ...reset })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(reset))
    .execute();
  const { ja, en } = folder.city.name;
  return { to: email, ...WORDING[language](inLanguage(language, ja, en), code) };
}

/** Spends the code, sets the password and ends every session of the account. */
export async function resetPassword(db: Database, { email, code, password }: PasswordReset): Promise<User> {
  const wrongCode = new ApiError(400, 'wrong_code', 'The code is wrong or has expired. Ask for a new one.');
  const account = await db
    .selectFrom('users')
    .innerJoin('password_resets', 'password_resets.user_id', 'users.id')
    .selectAll()
    .where('email', '=', email)
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!(await verifyPassword(account?.code_hash, code)) || !account) throw wrongCode;
  const password_hash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ password_hash }).where('id', '=', account.id).execute();
    const { numDeletedRows } = await trx
      .deleteFrom('password_resets')
      .where('user_id', '=', account.id)
      .where('code_hash', '=', account.code_hash)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw wrongCode;
    await trx.deleteFrom('sessions').where('user_id', '=', account.id).execute();
  });
  return toUser(account);
}
