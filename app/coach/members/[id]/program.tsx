import { CoachedMember } from '@/components/coach/CoachedMember';
import { ProgramChooser } from '@/components/program/ProgramChooser';

export default function AssignProgramScreen() {
  return (
    <CoachedMember>
      <ProgramChooser />
    </CoachedMember>
  );
}
