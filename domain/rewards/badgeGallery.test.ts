import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { getBadgeGallery, listBadgeStatuses, listTiers } from './badgeGallery';

const member = createLocalMember();
member.tickItem(0, 'workout');
[0, 1].forEach((day) => member.tickItem(day, 'meal'));
const gallery = getBadgeGallery(member.summary, getDate(1), catalog);

const listIds = (statuses) => statuses.map(({ badge }) => badge.id);

it('lists every badge once', () => {
  const catalogIds = catalog.badges.list().map(({ id }) => id);

  expect(listIds(listBadgeStatuses(gallery)).sort()).toEqual(catalogIds.sort());
});

it('ranks the nearest badges by the ratio of value to threshold', () => {
  expect(gallery.nearest).toMatchObject([
    { badge: { id: 'streak-3' }, value: 2 },
    { badge: { id: 'meals-5' }, value: 2 },
    { badge: { id: 'variety-3' }, value: 1 },
  ]);
});

it('takes the nearest badges of a new member from different rules', () => {
  const { nearest } = getBadgeGallery(createLocalMember().summary, getDate(0), catalog);

  expect(listIds(nearest)).toEqual(['first-workout', 'streak-3', 'minutes-150']);
});

it('lists the comeback badges last', () => {
  expect(listIds(gallery.remaining).slice(-2)).toEqual(['first-comeback', 'comebacks-3']);
});

it('suggests no record badge in pregnancy', () => {
  const summary = { ...member.summary, profile: { ...member.summary.profile, pregnancyStatus: 'pregnant' } };
  const tiers = listTiers(getBadgeGallery(summary, getDate(1), catalog), 'records');

  expect(tiers.map(({ isSuggested }) => isSuggested)).toEqual([false, false, false]);
});

it('orders the earned and locked tiers of a rule by threshold', () => {
  expect(listTiers(gallery, 'workouts').slice(0, 2)).toMatchObject([
    { state: 'earned', badge: { threshold: 1 } },
    { state: 'locked', badge: { threshold: 5 } },
  ]);
});
