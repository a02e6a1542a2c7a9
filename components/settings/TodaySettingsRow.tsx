import { SheetRow } from '@/components/ui/fields/SheetRow';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { TodaySettings } from './TodaySettings';

export function TodaySettingsRow() {
  const profile = useMember((state) => state.profile);
  const enabledSectionsText = joinDetails(
    profile.plannedMealSlots.length > 0 && t('today.customise.meals'),
    profile.meditationOn && t('today.customise.meditation'),
  );
  return (
    <SheetRow
      title={t('today.customise.title')}
      subtitle={enabledSectionsText || t('settings.noOptionalSections')}
    >
      <TodaySettings />
    </SheetRow>
  );
}
