import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { useColors } from '@/components/ui/display/Theme';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { countPickedUpWorkouts } from '@/domain/member/history';
import { getDay } from '@/domain/schedule/dayPlan';
import { findOtherCompletionDate } from '@/domain/schedule/itemProgress';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

function RestDayIllustration() {
  const { calm } = useColors();
  return (
    <View aria-hidden className="overflow-hidden rounded-xl bg-calmTint">
      <Svg width={80} height={60} fill={calm}>
        <Path d="M43 10A12 12 0 1 0 53 27A10 10 0 0 1 43 10Z" />
        <Circle cx={17} cy={15} r={1.4} opacity={0.6} />
        <Circle cx={58} cy={13} r={1} opacity={0.6} />
        <Circle cx={67} cy={25} r={1.4} opacity={0.6} />
        <Path d="M0 44Q18 34 40 45T80 42V60H0Z" opacity={0.2} />
        <Path d="M0 54Q24 55 44 49T80 50V60H0Z" opacity={0.3} />
      </Svg>
    </View>
  );
}

/** Why a day of her active program has no workout. */
export function NoWorkoutCard({ date }: { date: DateKey }) {
  const completionDate = useMember(({ summary }) => findOtherCompletionDate(summary, date));
  const isPickedUp = useMember(
    ({ member, catalog }) => countPickedUpWorkouts(getDay(member, date, catalog)) > 0,
  );

  if (completionDate || isPickedUp) {
    return (
      <Card className="flex-row items-center gap-3 p-4">
        <IconSquare icon={completionDate ? CalendarCheck : Undo2} accent={completionDate ? 'done' : 'calm'} />
        <Text variant="small" className="flex-1">
          {completionDate
            ? t('today.doneOnOtherDate', { date: formatDate(completionDate, 'long') })
            : t('program.pickedUp')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        leading={<RestDayIllustration />}
        title={t('today.restDayTitle')}
        subtitle={t('today.restDayMessage')}
      />
    </Card>
  );
}
