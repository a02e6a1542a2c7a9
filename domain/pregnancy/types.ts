import type { PostnatalStageKind } from '../catalog/vocabulary';

export interface LifeStage {
  kind: 'firstTrimester' | 'secondTrimester' | 'thirdTrimester' | PostnatalStageKind | 'gentlePlan';
  /** Completed weeks of pregnancy, since the birth, or on the gentle plan. An estimate if she gave no date. */
  week: number;
}
