import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Wind from 'lucide-react-native/icons/wind';

export const THEME_ICONS = {
  selfLove: Heart,
  calm: Wind,
  creativity: Lightbulb,
  gratitude: HandHeart,
  sleep: Moon,
};
