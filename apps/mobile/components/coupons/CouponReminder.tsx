import { reminderTime } from '@city-guide/core/push';
import { MINUTE_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { cancelReminder, setReminder, useReminderTime } from '@/stores/reminderStore';
import { notifier } from '@/utils/notifications';
import { showNotSaved } from '@/utils/showNotSaved';
import { openSystemSettings } from '@/utils/systemSettings';
import { showToast } from '@/utils/toast';

/** "Remind me before it ends". It shows nothing for a coupon that has no end, or is about to reach it. */
export function CouponReminder({ notice }: { notice: Notice }): ReactElement | null {
  const { t } = useTranslation();
  const { utcOffset, when } = useFormat();
  const time = useNow(MINUTE_MS);
  const setFor = useReminderTime(notice.id);
  const isSet = setFor !== undefined && setFor > time;
  const at = isSet ? setFor : reminderTime(notice, time, utcOffset);
  if (at === null) return null;

  async function change(on: boolean): Promise<void> {
    if (!on) return cancelReminder(notice.id);
    if (await notifier.ask()) return setReminder(notice, utcOffset);
    const action = { label: t('common.openSettings'), onPress: () => void openSystemSettings() };
    showToast(t('settings.push.blocked'), { tone: 'error', action });
  }

  return (
    <Section flush>
      <SwitchRow
        icon="alarm-outline"
        label={t('settings.reminder.label')}
        detail={t('settings.reminder.at', { time: when(at, 'dayTime') })}
        value={isSet}
        onChange={(on) => void change(on).catch(showNotSaved)}
      />
    </Section>
  );
}
