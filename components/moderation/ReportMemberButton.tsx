import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { t } from '@/locales';

import { MemberReportSheet, type ReportedPerson } from './ReportSheet';

export function ReportMemberButton({ person }: { person: ReportedPerson }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        size="compact"
        icon={Flag}
        label={t('moderation.report')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MemberReportSheet person={person} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
