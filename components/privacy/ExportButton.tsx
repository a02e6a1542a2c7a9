import Share from 'lucide-react-native/icons/share';

import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { useDataExport } from '@/hooks/account/useDataExport';
import { t } from '@/locales';

export function ExportButton() {
  const { isRunning, errorMessage, run } = useDataExport();
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('privacy.export')}
        icon={Share}
        variant="neutral"
        isLoading={isRunning}
        onPress={run}
      />
    </>
  );
}
