import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { describeProgramPosition } from '@/components/program/programText';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { addDays, getWeekStart, type DateKey } from '@/domain/dates';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { WeekStrip, type DateSelection } from './WeekStrip';

export function WeekNavigator(selection: DateSelection) {
  const { selectedDate, minDate, maxDate, onSelect } = selection;
  const today = useMember((state) => state.today);
  const programPosition = useMember(({ summary }) => describeProgramPosition(summary, today));
  const previousSunday = addDays(getWeekStart(selectedDate), -1);
  const nextMonday = addDays(getWeekStart(selectedDate), 7);
  const selectWeekOf = (date: DateKey) => onSelect(getWeekStart(date) === getWeekStart(today) ? today : date);

  const link =
    selectedDate === today
      ? {
          icon: CalendarRange,
          label: joinDetails(t('program.title'), programPosition),
          onPress: () => router.push('/program'),
        }
      : { icon: Undo2, label: t('today.backToToday'), onPress: () => onSelect(today) };

  return (
    <View className="-mx-2.5 -mt-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          color="muted"
          label={t('today.previousWeek')}
          isDisabled={previousSunday < minDate}
          isRepeatable
          onPress={() => selectWeekOf(previousSunday)}
        />
        <Button variant="plain" size="compact" className="flex-1" {...link} />
        <IconButton
          icon={ChevronRight}
          color="muted"
          label={t('today.nextWeek')}
          isDisabled={nextMonday > maxDate}
          isRepeatable
          onPress={() => selectWeekOf(nextMonday)}
        />
      </View>
      <WeekStrip {...selection} />
    </View>
  );
}
