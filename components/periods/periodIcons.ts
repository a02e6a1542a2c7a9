import BatteryLow from 'lucide-react-native/icons/battery-low';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plane from 'lucide-react-native/icons/plane';

import type { IconComponent } from '@/components/ui/display/Icon';
import type { PeriodKind } from '@/domain/periods/types';

export const PERIOD_ICONS: Record<PeriodKind, IconComponent> = {
  away: Plane,
  lowEnergy: BatteryLow,
  pause: CirclePause,
};
