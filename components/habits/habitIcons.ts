import Carrot from 'lucide-react-native/icons/carrot';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';

import type { Habit } from '@/domain/catalog/schema';

const CATEGORY_ICONS = { movement: Footprints, food: Carrot, sleep: Moon, stress: Wind, selfCare: Heart };

/** `habit` is undefined for one that she wrote herself. */
export function getHabitIcon(habit: Habit | undefined) {
  return habit ? CATEGORY_ICONS[habit.category] : Sprout;
}
