import { WeekendReminderField } from '@/components/profile/WeekendReminderField';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { useMember } from '@/hooks/member/useMember';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';
import { registerForReminders, useRemindersStore } from '@/stores/reminders.store';

import { PermissionNotice } from './PermissionNotice';

export function ReminderSettings() {
  const profile = useMember((state) => state.profile);
  const isDenied = useRemindersStore(({ permission }) => permission === 'denied');
  if (!hasService('push')) return null;

  const isClassOn = profile.classRemindersOn && !isDenied;
  const isHabitOn = profile.habitRemindersOn && !isDenied;

  async function setReminders(field: 'classRemindersOn' | 'habitRemindersOn', isOn: boolean): Promise<void> {
    if (!isOn || (await registerForReminders()) === 'granted') await updateOwnProfile({ [field]: isOn });
  }

  return (
    <Section title={t('reminders.title')}>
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
    </Section>
  );
}
