import { badgeSchema } from '@/domain/catalog/schema';
import { BADGE_RULES } from '@/domain/catalog/vocabulary';

import { badges } from './index';

const SUPPORTED_ELEMENTS = ['svg', 'g', 'path', 'circle', 'ellipse', 'rect', 'line', 'polygon'];

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

describe('badges', () => {
  it('match the catalogue schema', () => {
    expect(badgeSchema.array().parse(badges)).toEqual(badges);
  });

  it.each(['id', 'name', 'artworkSvg'])('each have a unique %s', (field) => {
    expect(new Set(badges.map((badge) => badge[field])).size).toBe(badges.length);
  });

  it('cover every rule', () => {
    expect([...new Set(badges.map((badge) => badge.rule))]).toEqual(BADGE_RULES);
  });

  it.each(BADGE_RULES)('have strictly ascending thresholds for the %s rule', (rule) => {
    const thresholds = badges.filter((badge) => badge.rule === rule).map((badge) => badge.threshold);

    expect(thresholds).toEqual([...new Set(thresholds)].sort((left, right) => left - right));
  });

  it.each([
    { id: 'first-workout', name: 'First workout', rule: 'workouts', threshold: 1 },
    { id: 'streak-7', rule: 'streak', threshold: 7 },
    { id: 'workouts-30', rule: 'workouts', threshold: 30 },
  ])('include $id', (expected) => {
    expect(badges).toContainEqual(expect.objectContaining(expected));
  });

  it('put only first-workout within reach of one 60-minute workout', () => {
    const totals = { workouts: 1, streak: 1, minutes: 60, variety: 1 };

    const earnedBadges = badges.filter((badge) => (totals[badge.rule] ?? 0) >= badge.threshold);

    expect(earnedBadges.map((badge) => badge.id)).toEqual(['first-workout']);
  });

  it.each(badges.filter((badge) => badge.threshold > 1))(
    'state the threshold of $id in its criteria',
    (badge) => {
      expect(badge.criteria.match(/\d[\d,]*/)[0]).toBe(badge.threshold.toLocaleString('en-GB'));
    },
  );
});

describe.each(badges)('artwork of $id', ({ artworkSvg }) => {
  it('has a 96-unit view box', () => {
    expect(artworkSvg).toMatch(/^<svg [^>]*viewBox="0 0 96 96"/);
  });

  it('uses only supported elements', () => {
    expect(SUPPORTED_ELEMENTS).toEqual(expect.arrayContaining(findCaptures(artworkSvg, /<(\w+)/g)));
  });

  it('uses only six-digit hex colours', () => {
    const colors = findCaptures(artworkSvg, /(?:fill|stroke)="([^"]*)"/g);

    expect(colors.filter((color) => !/^(#[0-9A-F]{6}|none)$/.test(color))).toEqual([]);
  });

  it('is smaller than 2,500 bytes', () => {
    expect(Buffer.byteLength(artworkSvg)).toBeLessThan(2500);
  });
});
