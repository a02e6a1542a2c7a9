import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { IconButton } from '@/components/ui/controls/IconButton';
import { t } from '@/locales';
import { updatePreferences, usePreferencesStore } from '@/stores/preferences.store';

export function MuteButton() {
  const isMuted = usePreferencesStore((preferences) => preferences.isMuted);
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'player.unmute' : 'player.mute')}
      onPress={() => updatePreferences({ isMuted: !isMuted })}
    />
  );
}
