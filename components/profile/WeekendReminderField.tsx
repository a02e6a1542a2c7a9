import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { t } from '@/locales';

const INITIAL_WEEKEND_TIME = '09:00';

interface WeekendReminderFieldProps {
  /** `HH:mm`, or null for the same time as on weekdays. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function WeekendReminderField({ value, onChange }: WeekendReminderFieldProps) {
  return (
    <>
      <SwitchRow
        title={t('reminders.weekendSwitch')}
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? INITIAL_WEEKEND_TIME : null)}
      />
      {value !== null && <TimeRow label={t('reminders.weekendTime')} value={value} onChange={onChange} />}
    </>
  );
}
