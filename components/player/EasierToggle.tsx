import Feather from 'lucide-react-native/icons/feather';

import { toggleEasierOption } from '@/domain/player/session';
import { t } from '@/locales';
import type { PlaybackControls } from '@/types/playback';

import { PlayerTool } from './PlayerTool';
import type { ShownSegment } from './useShownSegment';

export function EasierToggle({ segment, controls }: { segment: ShownSegment; controls: PlaybackControls }) {
  return (
    <PlayerTool
      icon={Feather}
      label={t('player.easier')}
      isSelected={segment.easierText !== undefined}
      onPress={() => controls.update((session) => toggleEasierOption(session, segment.timelineMoveId))}
    />
  );
}
