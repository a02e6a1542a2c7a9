import { createLazyComponent } from '@/components/ui/layout/createLazyComponent';

export const InvitationCard = createLazyComponent(() => import('./InvitationCardView'));
