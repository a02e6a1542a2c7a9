import { CoachedMember } from '@/components/coach/CoachedMember';
import { MemberOverview } from '@/components/coach/MemberOverview';

export default function CoachedMemberScreen() {
  return (
    <CoachedMember>
      <MemberOverview />
    </CoachedMember>
  );
}
