import { ChipGroup } from '@/components/ui/controls/Chip';
import { Segmented } from '@/components/ui/controls/Segmented';
import { Text } from '@/components/ui/display/Text';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { Card } from '@/components/ui/layout/Card';
import { getLocalDate } from '@/domain/dates';
import { listInvitationDates } from '@/domain/together/workoutOptions';
import type { InvitationDraft } from '@/hooks/together/useInvitationForm';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';
import { useDeviceStore } from '@/stores/device.store';

const TIMINGS = ['now', 'later'] as const;

interface StartTimeFieldsProps {
  draft: InvitationDraft;
  onChange: (changes: Partial<InvitationDraft>) => void;
}

export function StartTimeFields({ draft, onChange }: StartTimeFieldsProps) {
  const deviceDate = useDeviceStore(getLocalDate);
  return (
    <>
      <Segmented
        label={t('together.form.when')}
        options={TIMINGS}
        value={draft.timing}
        getLabel={(timing) => t(`together.form.timing.${timing}`)}
        onChange={(timing) => onChange({ timing })}
      />
      {draft.timing === 'later' && (
        <>
          <ChipGroup
            isLabelHidden
            label={t('together.form.day')}
            options={listInvitationDates(deviceDate)}
            selection={draft.date}
            getLabel={(date) => formatRelativeDate(date, deviceDate)}
            onPress={(date) => onChange({ date })}
          />
          <Card>
            <TimeRow
              label={t('together.form.time')}
              value={draft.time}
              onChange={(time) => onChange({ time })}
            />
          </Card>
          <Text variant="small" color="muted">
            {t('together.form.zoneHelp')}
          </Text>
        </>
      )}
    </>
  );
}
