import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Tag } from '@/components/ui/display/Tag';
import { t } from '@/locales';

interface ChangeTagProps {
  measure: 'minutes' | 'strength';
  previous: number;
  current: number;
}

/** Labels the change in `measure` since the previous week. Only an increase has an accent colour. */
export function ChangeTag({ measure, previous, current }: ChangeTagProps) {
  if (current > previous)
    return <Tag icon={TrendingUp} accent="done" label={t(`review.changes.${measure}.up`, { previous })} />;
  if (current < previous)
    return <Tag icon={TrendingDown} label={t(`review.changes.${measure}.down`, { previous })} />;
  return <Tag icon={Equal} label={t(`review.changes.${measure}.same`)} />;
}
