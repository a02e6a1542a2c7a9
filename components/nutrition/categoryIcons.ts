import Apple from 'lucide-react-native/icons/apple';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Salad from 'lucide-react-native/icons/salad';

export const CATEGORY_ICONS = {
  breakfast: Coffee,
  lunch: Salad,
  dinner: CookingPot,
  snack: Apple,
  smoothie: CupSoda,
  dessert: CakeSlice,
};
