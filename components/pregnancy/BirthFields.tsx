import { ChipGroup } from '@/components/ui/controls/Chip';
import { DateRow } from '@/components/ui/fields/DateRow';
import { Card } from '@/components/ui/layout/Card';
import { addDays, type DateKey } from '@/domain/dates';
import type { PlanProfile } from '@/domain/member/profile';
import { t } from '@/locales';

const MAX_DAYS_SINCE_BIRTH = 730;
const CAESAREAN_OPTIONS = ['yes', 'no'] as const;

export type BirthAnswers = Pick<PlanProfile, 'birthDate' | 'hadCaesarean'>;

interface BirthFieldsProps {
  answers: BirthAnswers;
  today: DateKey;
  onChange: (changes: Partial<BirthAnswers>) => void;
}

export function BirthFields({ answers: { birthDate, hadCaesarean }, today, onChange }: BirthFieldsProps) {
  const selection = CAESAREAN_OPTIONS.find((option) => (option === 'yes') === hadCaesarean) ?? null;
  return (
    <>
      <Card>
        <DateRow
          label={t('pregnancy.birthDate')}
          date={birthDate}
          placeholder={t('pregnancy.optional')}
          today={today}
          minDate={addDays(today, -MAX_DAYS_SINCE_BIRTH)}
          maxDate={today}
          onChange={(date) => onChange({ birthDate: date })}
          clearAction={{ label: t('pregnancy.removeDate'), onPress: () => onChange({ birthDate: null }) }}
        />
      </Card>
      <ChipGroup
        label={t('pregnancy.caesarean')}
        options={CAESAREAN_OPTIONS}
        selection={selection}
        getLabel={(option) => t(`pregnancy.caesareanAnswers.${option}`)}
        onPress={(option) => onChange({ hadCaesarean: option === 'yes' })}
      />
    </>
  );
}
