import { CoachedMember } from '@/components/coach/CoachedMember';
import { MoveProgress } from '@/components/progression/MoveProgress';

export default function CoachedMoveProgressScreen() {
  return (
    <CoachedMember>
      <MoveProgress />
    </CoachedMember>
  );
}
