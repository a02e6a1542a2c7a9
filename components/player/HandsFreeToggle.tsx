import Hand from 'lucide-react-native/icons/hand';

import type { Workout } from '@/domain/catalog/schema';
import type { PlayerSession } from '@/domain/player/session';
import { togglePacing } from '@/domain/player/sessionSets';
import { t } from '@/locales';
import { updatePreferences } from '@/stores/preferences.store';
import type { PlaybackControls } from '@/types/playback';

import { PlayerTool } from './PlayerTool';

interface HandsFreeToggleProps {
  workout: Workout;
  session: PlayerSession;
  controls: PlaybackControls;
}

export function HandsFreeToggle({ workout, session, controls }: HandsFreeToggleProps) {
  const isHandsFree = session.pacing === 'handsFree';

  function handlePress(): void {
    controls.update(togglePacing);
    if (workout.pacing === 'selfPaced') void updatePreferences({ prefersHandsFree: !isHandsFree });
  }

  return (
    <PlayerTool icon={Hand} label={t('player.handsFree')} isSelected={isHandsFree} onPress={handlePress} />
  );
}
