import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { useMember } from '@/hooks/member/useMember';
import { useReminderPermission } from '@/hooks/device/useReminders';
import { t } from '@/locales';

import { PermissionNotice } from './PermissionNotice';

export function ReminderSettings() {
  const { profile, updateProfile } = useMember();
  const { isAvailable, isDenied, request } = useReminderPermission();
  if (!isAvailable) return null;

  const isClassOn = profile.classRemindersOn && !isDenied;
  const isHabitOn = profile.habitRemindersOn && !isDenied;

  async function setReminders(field: 'classRemindersOn' | 'habitRemindersOn', isOn: boolean): Promise<void> {
    if (!isOn || (await request()) === 'granted') await updateProfile({ [field]: isOn });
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
            onChange={(reminderTime) => updateProfile({ reminderTime })}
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
            onChange={(habitReminderTime) => updateProfile({ habitReminderTime })}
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
