export { default as InvitationCard } from './InvitationCardView';
