import { WeekendReminderField } from '@/components/profile/WeekendReminderField';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { SheetRow } from '@/components/ui/fields/SheetRow';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { ListGroup } from '@/components/ui/layout/List';
import type { Profile } from '@/domain/member/profile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import { formatTimeOfDay } from '@/locales/timeFormat';
import { updateOwnProfile } from '@/stores/memberState.store';
import { registerForReminders, useRemindersStore } from '@/stores/reminders.store';

import { PermissionNotice } from './PermissionNotice';

function describeReminders(profile: Profile): string {
  const describeTime = (kind: 'class' | 'weekend' | 'habit', time: string | null) =>
    time && t(`reminders.summary.${kind}`, { time: formatTimeOfDay(time) });
  return joinDetails(
    profile.classRemindersOn && describeTime('class', profile.reminderTime),
    profile.classRemindersOn && describeTime('weekend', profile.weekendReminderTime),
    profile.habitRemindersOn && describeTime('habit', profile.habitReminderTime),
  );
}

export function ReminderSettings() {
  const profile = useMember((state) => state.profile);
  const isDenied = useRemindersStore(({ permission }) => permission === 'denied');
  const isClassOn = profile.classRemindersOn && !isDenied;
  const isHabitOn = profile.habitRemindersOn && !isDenied;

  async function setReminders(field: 'classRemindersOn' | 'habitRemindersOn', isOn: boolean): Promise<void> {
    if (!isOn || (await registerForReminders()) === 'granted') await updateOwnProfile({ [field]: isOn });
  }

  return (
    <SheetRow
      title={t('reminders.title')}
      subtitle={isClassOn || isHabitOn ? describeReminders(profile) : t('reminders.summary.off')}
    >
      <ListGroup>
        <SwitchRow
          title={t('reminders.classReminders')}
          isOn={isClassOn}
          onChange={(isOn) => setReminders('classRemindersOn', isOn)}
        />
        {isClassOn && (
          <TimeRow
            label={t('reminders.classTime')}
            value={profile.reminderTime}
            onChange={(reminderTime) => updateOwnProfile({ reminderTime })}
          />
        )}
        {isClassOn && (
          <WeekendReminderField
            value={profile.weekendReminderTime}
            onChange={(weekendReminderTime) => updateOwnProfile({ weekendReminderTime })}
          />
        )}
        <SwitchRow
          title={t('reminders.habitReminders')}
          isOn={isHabitOn}
          onChange={(isOn) => setReminders('habitRemindersOn', isOn)}
        />
        {isHabitOn && (
          <TimeRow
            label={t('reminders.habitTime')}
            value={profile.habitReminderTime}
            onChange={(habitReminderTime) => updateOwnProfile({ habitReminderTime })}
          />
        )}
      </ListGroup>
      {isDenied ? (
        <PermissionNotice message={t('reminders.denied')} />
      ) : (
        <Text variant="small" color="muted">
          {t('reminders.help')}
        </Text>
      )}
    </SheetRow>
  );
}
