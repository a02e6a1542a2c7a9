import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Feather from 'lucide-react-native/icons/feather';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Music from 'lucide-react-native/icons/music';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/ui/display/Icon';
import { ILLUSTRATION_BACKGROUND } from '@/constants/colors';
import type { Workout } from '@/domain/catalog/schema';
import type { WorkoutStyle } from '@/domain/catalog/vocabulary';

import { STYLE_COLORS } from './styleColors';
import { WorkoutPoster } from './WorkoutPoster';

const TINT_OPACITY = 0.16;

const STYLE_ICONS: Record<WorkoutStyle, IconComponent> = {
  toning: Activity,
  sculpting: BicepsFlexed,
  strength: Weight,
  dumbbell: Dumbbell,
  barre: Feather,
  danceCardio: Music,
  kickboxing: HandFist,
  hiit: Zap,
  tabata: Timer,
  walking: Footprints,
  yoga: Flower2,
  stretching: PersonStanding,
  meditation: Wind,
  pregnancy: Sprout,
  postnatal: Baby,
};

/** The full-width poster of `workout`, with the tint and icon of its style. Adjacent text must name the style. */
export function StyledPoster({ workout }: { workout: Workout }) {
  const backgroundColor = STYLE_COLORS[workout.style];
  const StyleIcon = STYLE_ICONS[workout.style];
  return (
    <View>
      <WorkoutPoster workout={workout} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor, opacity: TINT_OPACITY }]} />
      <View className="absolute left-0 top-0 rounded-br-xl p-2" style={{ backgroundColor }}>
        <StyleIcon aria-hidden color={ILLUSTRATION_BACKGROUND} size={16} />
      </View>
    </View>
  );
}
