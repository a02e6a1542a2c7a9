import { defineAction } from '../actions/definition';
import { idSchema } from '../validation';

export const markBadgesAnnounced = defineAction({
  type: 'markBadgesAnnounced',
  fields: { badgeIds: idSchema.array().max(100) },
  isBookkeeping: true,
  handleAction(member, { badgeIds }) {
    const badges = member.summary.badges.map((badge) =>
      badgeIds.includes(badge.id) ? { ...badge, isAnnounced: true } : badge,
    );
    return { ...member, summary: { ...member.summary, badges } };
  },
});
