import Activity from 'lucide-react-native/icons/activity';
import Apple from 'lucide-react-native/icons/apple';
import Armchair from 'lucide-react-native/icons/armchair';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heart from 'lucide-react-native/icons/heart';
import Lamp from 'lucide-react-native/icons/lamp';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Nut from 'lucide-react-native/icons/nut';
import Palette from 'lucide-react-native/icons/palette';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Trees from 'lucide-react-native/icons/trees';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Wine from 'lucide-react-native/icons/wine';

import type { IconComponent } from '@/components/ui/display/Icon';
import type { HabitCategory } from '@/domain/catalog/vocabulary';

/** The first match wins, so a pattern precedes any broader one that matches the same titles. */
const TITLE_ICONS: [pattern: RegExp, icon: IconComponent][] = [
  [/\b(wine|alcohol|beer|booze|gin\b|prosecco)/i, Wine],
  [/\b(smok|cigar|vap[ei])/i, CigaretteOff],
  [/\b(plants?\b|garden)/i, Flower2],
  [/\b(water|hydrat)/i, GlassWater],
  [/\b(walk|steps|runs?\b|running|jog|hik[ei])/i, Footprints],
  [/\bstairs/i, TrendingUp],
  [/\b(cycl|bike)/i, Bike],
  [/\bswim/i, WavesLadder],
  [/\b(danc|song|sing\b|music|piano|guitar)/i, Music],
  [/\b(stretch|yoga|pilates|stand|posture|shoulders)/i, PersonStanding],
  [/\b(pelvic|kegel)/i, Activity],
  [/\b(exercis|gym|work ?out|weights|squat|plank|p(ush|ress)[- ]?up)/i, Dumbbell],
  [/\b(caffeine|coffee|tea\b)/i, Coffee],
  [/\b(sugar|sweet|chocolate|biscuit|cake|dessert)/i, Candy],
  [/\b(veg|salad|greens)/i, Carrot],
  [/\b(fruit|apple)/i, Apple],
  [/\b(protein|nuts)/i, Nut],
  [/\b(beans|grain|fibre)/i, Wheat],
  [/\b(vitamin|supplement|pills?\b|medic)/i, Pill],
  [/\b(meal|cook|snack|takeaway)/i, Utensils],
  [/\b(screen|phone|scroll|social media|instagram|tiktok|tv\b)/i, Smartphone],
  [/\b(read(ing)?\b|book|pages?\b|stud[yi]|learn)/i, BookOpen],
  [/\b(lists?\b|priorit|plan\b)/i, ListChecks],
  [/\b(writ|note|journal|diary|gratitude)/i, NotebookPen],
  [/\b(daylight|sun(?!day))/i, Sun],
  [/\b(lights|lamp)/i, Lamp],
  [/\b(breath|meditat)/i, Wind],
  [/\b(teeth|floss)/i, Toothbrush],
  [/\b(bed|sleep|nap\b)/i, BedDouble],
  [/\b(outside|outdoors|nature|fresh air)/i, Trees],
  [/\b(feel|mood)/i, Smile],
  [/\b(break|rest)s?\b/i, Armchair],
  [/\b(reach out|call|friend)/i, MessageCircle],
  [/\b(fun\b|draw|paint|knit|craft)/i, Palette],
  [/\b(clear|tidy|clean|declutter|skin)/i, Sparkles],
  [/\b(money|shopping|spending|budget)/i, Wallet],
  [/\b(work|email)/i, Briefcase],
  [/\b(eat|breakfast|lunch|dinner)/i, Utensils],
];

const CATEGORY_ICONS = { movement: Footprints, food: Utensils, sleep: Moon, stress: Wind, selfCare: Heart };

/** `category` is undefined for a habit that she wrote herself. */
export function getHabitIcon(title: string, category: HabitCategory | undefined): IconComponent {
  const [, titleIcon] = TITLE_ICONS.find(([pattern]) => pattern.test(title)) ?? [];
  return titleIcon ?? (category ? CATEGORY_ICONS[category] : Sprout);
}
