import { screen } from '@testing-library/react-native';

import { createLocalMember, getDate } from '@/test/support/localMember';
import { createPostnatalMember, createPregnantMember } from '@/test/support/stagePlans';

import { fillField, launchOnDay, openRoute, pressControl } from './support/app';

const pressButton = (name) => pressControl('button', name);

function launchAfterAdvice(member, day = 0) {
  member.applyAction({ type: 'updateProfile', changes: { hasSeenSafetyAdvice: true } });
  return launchOnDay(member, day, '12:00');
}

async function leavePlan() {
  await openRoute('/program');
  await pressButton('Leave this plan');
  await pressButton('Move to the gentle plan');
  await pressButton('Back');
}

test('adding a due date from Today names her week', async () => {
  await launchAfterAdvice(createLocalMember({ pregnancyStatus: 'pregnant' }), 2);
  await pressButton('Add my due date');
  await pressButton(/^Due date/);
  await pressButton('Next month');
  await pressButton(/^Monday 15 February/);
  await pressButton('Save');

  expect(screen.getByText('Third trimester · 34 weeks pregnant')).toBeVisible();
});

test('recording a caesarean leaves only breathing on that day', async () => {
  await launchAfterAdvice(createPregnantMember(39));
  await pressButton('Baby’s here');
  await pressControl('radio', 'Yes');
  await pressButton('Start my recovery plan');
  await pressButton('I understand');

  expect(screen.getByText('Rest and breathe')).toBeVisible();
  expect(screen.getByText('The first days')).toBeVisible();
});

test('recording her check starts the strength stage', async () => {
  await launchAfterAdvice(createPostnatalMember(49));
  await pressButton('I’ve had my check');
  await pressButton('They’re happy for me to exercise');
  await openRoute('/program');

  expect(screen.getByText('Rebuilding strength · 7 weeks after birth')).toBeVisible();
});

test('the last stage leads to an ordinary program', async () => {
  const member = createPostnatalMember(56, { hasHadPostnatalCheck: true });
  member.tickItem(27, 'habit');
  member.applyAction({ type: 'markReview', weekStart: getDate(21), state: 'seen' }, { day: 28 });
  await launchAfterAdvice(member, 28);
  await pressButton('See all programs');
  await pressButton(/^Steady start/);
  await pressButton('Start this program');
  await pressButton('Settings');

  expect(screen.getByText('Neither')).toBeVisible();
});

test('a pregnancy program ends without a celebration', async () => {
  await launchAfterAdvice(createPregnantMember(41), 14);

  expect(screen.getByText('Your planned weeks have ended')).toBeVisible();
  expect(screen.queryByText(/You’ve reached the end/)).toBeNull();
});

test('a workout of a later stage has a warning today', async () => {
  await launchAfterAdvice(createPostnatalMember(10));
  await openRoute('/workouts/gentle-hips');

  expect(screen.getByText('Not for this stage')).toBeVisible();
});

describe('after she leaves a pregnancy plan', () => {
  test('Today names neither the pregnancy nor a workout that she did in it', async () => {
    const member = createPregnantMember(14);
    const [{ title }] = member.listItems(0, 'workout');
    member.tickItem(0, 'workout');
    await launchAfterAdvice(member);
    await leavePlan();

    expect(screen.getByText('Workout')).toBeVisible();
    expect(screen.queryAllByText(new RegExp(`pregnan|trimester|bump|${title}`, 'i'))).toEqual([]);
  });

  test('a library search finds no pregnancy workout', async () => {
    await launchAfterAdvice(createPregnantMember(14));
    await leavePlan();
    await openRoute('/workouts');
    await fillField(/Search/, 'morning');

    expect(screen.getByText('Morning stretch')).toBeVisible();
    expect(screen.queryByText('Bump-friendly morning')).toBeNull();
  });
});
