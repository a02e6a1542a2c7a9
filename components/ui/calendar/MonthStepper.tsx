import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

interface MonthStepperProps {
  /** `YYYY-MM`. */
  month: string;
  minDate: string;
  maxDate: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, minDate, maxDate, onChange }: MonthStepperProps) {
  const shiftMonth = (monthCount: number) =>
    onChange(format(addMonths(parseISO(month), monthCount), 'yyyy-MM'));
  return (
    <View className="flex-row items-center justify-between p-1">
      <IconButton
        icon={ChevronLeft}
        label={t('points.previousMonth')}
        isDisabled={month <= minDate.slice(0, 7)}
        isRepeatable
        onPress={() => shiftMonth(-1)}
      />
      <Text variant="strong" className="shrink text-center">
        {formatDate(`${month}-01`, 'month')}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('points.nextMonth')}
        isDisabled={month >= maxDate.slice(0, 7)}
        isRepeatable
        onPress={() => shiftMonth(1)}
      />
    </View>
  );
}
