import CloudOff from 'lucide-react-native/icons/cloud-off';

import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { useIsHidingOverdue } from '@/hooks/community/useVisibility';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

export function WeekSharingSettings() {
  const isWeekShared = useMember(({ profile }) => profile.isWeekShared);
  const isHidingOverdue = useIsHidingOverdue(['isWeekShared']);
  return (
    <>
      <Card>
        <SwitchRow
          title={t('together.week.share')}
          subtitle={t('together.week.shareHelp')}
          isOn={isWeekShared}
          onChange={(isOn) => updateOwnProfile({ isWeekShared: isOn })}
        />
      </Card>
      {isHidingOverdue && (
        <Notice isAlert icon={CloudOff} accent="streak" message={t('together.week.stopPending')} />
      )}
    </>
  );
}
