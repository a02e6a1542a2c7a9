import type { ActionHandler } from '../context';

export const markBadgesAnnounced: ActionHandler<'markBadgesAnnounced'> = (member, { badgeIds }) => {
  const badges = member.summary.badges.map((badge) =>
    badgeIds.includes(badge.id) ? { ...badge, isAnnounced: true } : badge,
  );
  return { ...member, summary: { ...member.summary, badges } };
};
