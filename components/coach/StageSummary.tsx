import Flower2 from 'lucide-react-native/icons/flower-2';

import { describeStageAnswers } from '@/components/pregnancy/stageText';
import { Notice } from '@/components/ui/feedback/Notice';
import { getRecoveryTimings } from '@/domain/pregnancy/stage';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { t } from '@/locales';

/** Her pregnancy or birth details, and what her stage lets a coach plan. */
export function StageSummary() {
  const profile = useDayProfile();
  if (!profile.stage) return null;
  return (
    <Notice
      icon={Flower2}
      accent="calm"
      title={describeStageAnswers(profile)}
      message={t(`pregnancy.coach.rules.${profile.stage.kind}`, getRecoveryTimings(profile))}
    />
  );
}
