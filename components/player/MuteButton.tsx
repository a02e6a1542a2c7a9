import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { IconButton } from '@/components/ui/controls/IconButton';
import { usePreferences } from '@/hooks/device/usePreferences';
import { t } from '@/locales';

export function MuteButton() {
  const { isMuted, updatePreferences } = usePreferences();
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'player.unmute' : 'player.mute')}
      onPress={() => updatePreferences({ isMuted: !isMuted })}
    />
  );
}
