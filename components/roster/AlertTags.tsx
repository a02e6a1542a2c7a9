import CalendarX from 'lucide-react-native/icons/calendar-x';
import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import type { IconComponent } from '@/components/ui/display/Icon';
import { Tag } from '@/components/ui/display/Tag';
import type { Accent } from '@/constants/colors';
import type { Thread } from '@/domain/community/threads';
import type { Specialty } from '@/domain/member/account';
import type { AlertReason } from '@/domain/roster/alertReasons';
import type { RosterEntry } from '@/domain/roster/types';
import { useThreadRosterEntry } from '@/hooks/coach/useRoster';

import { describeAlert } from './rosterText';
import { useMemberToday } from './useMemberToday';

const TAG_STYLES: Record<AlertReason, { icon: IconComponent; accent: Accent }> = {
  newMember: { icon: Sprout, accent: 'done' },
  inactive: { icon: Moon, accent: 'calm' },
  missedWorkouts: { icon: CalendarX, accent: 'streak' },
  highEffort: { icon: Gauge, accent: 'primary' },
  milestone: { icon: Trophy, accent: 'done' },
};

export function AlertTags({ entry, specialty }: { entry: RosterEntry; specialty: Specialty }) {
  const today = useMemberToday(entry);
  const alerts = entry.alerts[specialty];
  if (alerts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {alerts.map((alert) => (
        <Tag key={alert.reason} {...TAG_STYLES[alert.reason]} label={describeAlert(alert, today)} />
      ))}
    </View>
  );
}

/** Shows assigned staff the alerts that a message in `thread` would dismiss. */
export function ThreadAlertTags({ thread }: { thread: Thread }) {
  const entry = useThreadRosterEntry(thread);
  return entry && thread.coaching ? <AlertTags entry={entry} specialty={thread.coaching.specialty} /> : null;
}
