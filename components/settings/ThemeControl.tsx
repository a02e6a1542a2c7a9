import { Segmented } from '@/components/ui/controls/Segmented';
import { t } from '@/locales';
import { updatePreferences, usePreferencesStore } from '@/stores/preferences.store';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemeControl() {
  const theme = usePreferencesStore((preferences) => preferences.theme);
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
