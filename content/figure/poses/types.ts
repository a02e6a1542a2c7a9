import type { MoveId } from '../../moves/moveIds';
import type { MoveAnimation } from '../animation';

export type AnimationGroup = Partial<Record<MoveId, MoveAnimation>>;
