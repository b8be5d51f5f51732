import { couponStanding, couponWindow, isStillGood } from '@city-guide/core/coupons';
import { formatInCity } from '@city-guide/core/format';
import { reminderTime } from '@city-guide/core/push';
import { inLanguage } from '@city-guide/core/text';
import type { Notice } from '@city-guide/core/wire';
import * as z from 'zod';
import { currentLanguage, i18n } from '@/languages';
import { notifier } from '@/utils/notifications';
import { reportError } from '@/utils/reportError';
import { now } from './clockStore';
import { useContent } from './contentStore';
import { createDocument } from './createDocument';
import { redemptionsDocument } from './redemptionStore';
import { useSession } from './sessionStore';

const reminderSchema = z.object({ noticeId: z.string(), at: z.number(), endsAt: z.number() });
type Reminder = z.infer<typeof reminderSchema>;

const reminders = createDocument<Reminder[]>('reminders', z.array(reminderSchema).catch([]), []);

const keyOf = (noticeId: string): string => `reminder:${noticeId}`;
const without = (list: Reminder[], id: string): Reminder[] => list.filter(({ noticeId }) => noticeId !== id);

/** When the reminder that was set for a coupon is due. */
export const useReminderTime = (id: string): number | undefined =>
  reminders.useStore(({ value }) => value.find(({ noticeId }) => noticeId === id)?.at);

function schedule({ noticeId, at, endsAt }: Reminder, notice: Notice, utcOffset: string): Promise<void> {
  const language = currentLanguage();
  const time = formatInCity(endsAt, 'dayTime', language, utcOffset);
  const title = i18n.t('settings.reminder.title', { time });
  const body = inLanguage(language, notice.title, notice.titleEn);
  return notifier.show(keyOf(noticeId), { noticeId, title, body }, at - now());
}

export async function cancelReminder(noticeId: string): Promise<void> {
  await notifier.cancel(keyOf(noticeId));
  await reminders.update((list) => without(list, noticeId));
}

export async function setReminder(notice: Notice, utcOffset: string): Promise<void> {
  const at = reminderTime(notice, now(), utcOffset);
  if (at === null) return cancelReminder(notice.id);
  const reminder = { noticeId: notice.id, at, endsAt: couponWindow(notice).to };
  await schedule(reminder, notice, utcOffset);
  try {
    await reminders.update((list) => [...without(list, notice.id), reminder]);
  } catch (error) {
    await notifier.cancel(keyOf(notice.id));
    throw error;
  }
}

function canStillUse(notice: Notice): boolean {
  const uses = redemptionsDocument.useStore.getState().value;
  return isStillGood(couponStanding(notice, uses, useSession.getState().ownerId, now()));
}

async function review(): Promise<void> {
  await Promise.all([reminders.load(), redemptionsDocument.load()]);
  const { content } = useContent.getState();
  if (!content?.cursor) return;
  const { utcOffset } = content.city;
  for (const reminder of reminders.useStore.getState().value) {
    const notice = content.notices.find(({ id }) => id === reminder.noticeId);
    if (!notice || !canStillUse(notice)) await cancelReminder(reminder.noticeId);
    else if (couponWindow(notice).to !== reminder.endsAt) await setReminder(notice, utcOffset);
    else if (reminder.at > now()) await schedule(reminder, notice, utcOffset);
  }
}

/** Drops the reminders of coupons that are gone or spent, and sets the rest again with their present title and end. */
export const reviewReminders = (): Promise<void> => review().catch(reportError);

export function startReminders(): () => void {
  void reviewReminders();
  const stops = [
    redemptionsDocument.useStore.subscribe(
      ({ value }, before) => value !== before.value && reviewReminders(),
    ),
    useContent.subscribe(
      ({ content }, before) => content?.notices !== before.content?.notices && reviewReminders(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
