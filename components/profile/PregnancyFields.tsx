import { useState } from 'react';
import { View } from 'react-native';

import { BirthFields } from '@/components/pregnancy/BirthFields';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { DateRow } from '@/components/ui/fields/DateRow';
import { Card } from '@/components/ui/layout/Card';
import { PREGNANCY_STATUSES, type PregnancyStatus } from '@/domain/catalog/vocabulary';
import { addDays, getLocalDate } from '@/domain/dates';
import { MAX_OVERDUE_DAYS, TERM_DAYS } from '@/domain/pregnancy/stage';
import { ORDINARY_STATUS } from '@/domain/schedule/ordinaryEnrollment';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';

import type { ProfileFieldsProps } from './ProfileFields';

export function PregnancyFields({ answers, onChange }: ProfileFieldsProps) {
  const today = useDeviceStore(getLocalDate);
  const { pregnancyStatus, hasHadPostnatalCheck, dueDate, birthDate, hadCaesarean } = answers;
  // Selecting her saved status again restores its dates, so a stray tap on another loses nothing.
  const [initialAnswers] = useState({
    pregnancyStatus,
    hasHadPostnatalCheck,
    dueDate,
    birthDate,
    hadCaesarean,
  });

  function selectStatus(status: PregnancyStatus): void {
    if (status === pregnancyStatus) return;
    onChange(
      status === initialAnswers.pregnancyStatus
        ? initialAnswers
        : { ...ORDINARY_STATUS, pregnancyStatus: status },
    );
  }

  return (
    <View className="gap-3">
      <ChipGroup
        label={t('onboarding.pregnancyStatus')}
        options={PREGNANCY_STATUSES}
        selection={pregnancyStatus}
        getLabel={(status) => t(`terms.pregnancyStatus.${status}`)}
        onPress={selectStatus}
      />
      {pregnancyStatus === 'pregnant' && (
        <>
          <Card>
            <DateRow
              label={t('pregnancy.dueDate')}
              date={dueDate}
              placeholder={t('pregnancy.optional')}
              today={today}
              minDate={addDays(today, -MAX_OVERDUE_DAYS)}
              maxDate={addDays(today, TERM_DAYS)}
              onChange={(date) => onChange({ dueDate: date })}
              clearAction={{ label: t('pregnancy.removeDate'), onPress: () => onChange({ dueDate: null }) }}
            />
          </Card>
          <Text variant="small" color="muted">
            {t('pregnancy.dueDateHelp')}
          </Text>
        </>
      )}
      {pregnancyStatus === 'postnatal' && (
        <>
          <BirthFields answers={answers} today={today} onChange={onChange} />
          <Text variant="small" color="muted">
            {t('pregnancy.birthHelp')}
          </Text>
          <Card>
            <SwitchRow
              title={t('onboarding.postnatalCheck')}
              subtitle={t('onboarding.postnatalCheckHelp')}
              isOn={hasHadPostnatalCheck}
              onChange={(isOn) => onChange({ hasHadPostnatalCheck: isOn })}
            />
          </Card>
        </>
      )}
    </View>
  );
}
