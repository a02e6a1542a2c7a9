import { describePregnancyPosition } from '@/components/pregnancy/stageText';
import { Tag } from '@/components/ui/display/Tag';
import type { PregnancyPosition } from '@/domain/pregnancy/position';

export function PregnancyStatusTag({ position }: { position: PregnancyPosition }) {
  const label = describePregnancyPosition(position);
  return label ? <Tag accent="streak" label={label} /> : null;
}
