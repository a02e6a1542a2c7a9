import { Segmented } from '@/components/ui/controls/Segmented';
import { usePreferences } from '@/hooks/device/usePreferences';
import { t } from '@/locales';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemeControl() {
  const { theme, updatePreferences } = usePreferences();
  return (
    <Segmented
      label={t('settings.theme')}
      options={THEMES}
      value={theme}
      getLabel={(option) => t(`settings.themes.${option}`)}
      onChange={(option) => updatePreferences({ theme: option })}
    />
  );
}
