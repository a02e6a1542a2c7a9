import { catalog } from '@/test/support/catalog';

import { isMoveWithinLimits, listViolatedLimits } from './limits';

const filterWithinLimit = (moveIds, limit) =>
  moveIds.filter((moveId) => isMoveWithinLimits(catalog.moves.find(moveId), [limit]));

it.each([
  ['knees', ['wall-sit', 'squat', 'reverse-lunge', 'jumping-jack', 'knee-push-up', 'childs-pose']],
  ['lowerBack', ['crunch', 'superman', 'roll-down', 'romanian-deadlift', 'leg-lower']],
  ['wrists', ['push-up', 'wall-push-up', 'cat-cow', 'downward-dog', 'chair-dip']],
  ['shoulders', ['shoulder-press', 'arm-circles', 'side-plank', 'chair-dip', 'chest-opener']],
  ['pelvicFloor', ['high-knees', 'crunch', 'forearm-plank', 'kettlebell-swing', 'sumo-squat']],
  ['pelvicGirdle', ['split-squat', 'tree', 'butterfly', 'clamshell', 'step-touch', 'warrior-two']],
  ['noJumping', ['jumping-jack', 'burpee', 'butt-kicks', 'skater', 'squat-jump']],
])('the limit %s excludes %j', (limit, moveIds) => {
  expect(filterWithinLimit(moveIds, limit)).toEqual([]);
});

it.each([
  ['knees', ['glute-bridge', 'sit-to-stand', 'push-up']],
  ['lowerBack', ['bird-dog', 'glute-bridge', 'cat-cow']],
  ['wrists', ['forearm-plank', 'squat']],
  ['shoulders', ['biceps-curl', 'shoulder-rolls']],
  ['pelvicFloor', ['heel-slide', 'clamshell']],
  ['pelvicGirdle', ['sit-to-stand', 'cat-cow']],
  ['noJumping', ['step-jack', 'squat']],
])('the limit %s admits %j', (limit, moveIds) => {
  expect(filterWithinLimit(moveIds, limit)).toEqual(moveIds);
});

it('lists only the limits that a move violates', () => {
  expect(listViolatedLimits([catalog.moves.find('wall-sit')], ['wrists', 'knees'])).toEqual(['knees']);
});
