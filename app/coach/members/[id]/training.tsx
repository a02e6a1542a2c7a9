import { CoachedMember } from '@/components/coach/CoachedMember';
import { TrainingForm } from '@/components/coach/TrainingForm';

export default function AdjustTrainingScreen() {
  return (
    <CoachedMember>
      <TrainingForm />
    </CoachedMember>
  );
}
