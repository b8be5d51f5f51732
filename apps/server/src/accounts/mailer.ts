import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { Services } from '../services';
import { readSettings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Prepares and sends a mail in the background. A failure is told to the operator. */
  sendLater: (prepare: () => Promise<Mail | undefined>) => void;
  /** Waits for the mails under way. */
  close: () => Promise<void>;
}

const TIMEOUT_MS = 10_000;

const settingsSchema = z.object({
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'Expected an address such as smtps://user:password@mail.example.org',
    })
    .optional(),
  MAIL_FROM: z.string().optional(),
});

/** Undefined unless `SMTP_URL` is set. */
export function createMailer({ env, say }: Pick<Services, 'env' | 'say'>): Mailer | undefined {
  const { SMTP_URL, MAIL_FROM } = readSettings(settingsSchema, env);
  if (!SMTP_URL) return undefined;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = MAIL_FROM ?? `no-reply@${new URL(SMTP_URL).hostname}`;
  const underWay = new Set<Promise<void>>();

  async function send(prepare: () => Promise<Mail | undefined>): Promise<void> {
    try {
      const mail = await prepare();
      if (mail) await transport.sendMail({ ...mail, from, to: { name: '', address: mail.to } });
    } catch (error) {
      const { code, name } = error as NodeJS.ErrnoException;
      say(`A mail could not be sent (${code ?? name}). Check SMTP_URL and MAIL_FROM.`);
    }
  }

  return {
    sendLater(prepare) {
      const sending = send(prepare).finally(() => underWay.delete(sending));
      underWay.add(sending);
    },
    async close() {
      await Promise.all(underWay);
      transport.close();
    },
  };
}
