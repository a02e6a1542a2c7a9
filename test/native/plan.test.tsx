import { screen } from '@testing-library/react-native';

import { useMemberStore } from '@/stores/member.store';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { launchOnDay, openRoute, pressControl, toggleSwitch } from './support/app';

const readSummary = () => useMemberStore.getState().member.summary;

async function launchInWeekThree() {
  const member = createLocalMember();
  member.tickItem(0, 'workout');
  await launchOnDay(member, 14);
}

const LOSS_TEXT = /will be lost: week 3 of \d+, with 1 of \d+ workouts done/;

describe('saving a new level', () => {
  beforeEach(async () => {
    await launchInWeekThree();
    await openRoute('/settings/level');
    await pressControl('radio', /^Intermediate/);
    await pressControl('button', 'Save');
  });

  it('names the progress that she would lose, and stores nothing yet', () => {
    expect(screen.getByText(LOSS_TEXT)).toBeOnTheScreen();
    expect(readSummary().profile.level).toBe('beginner');
  });

  it('can keep her program', async () => {
    await pressControl('button', 'Save and keep my program');
    expect(readSummary()).toMatchObject({
      profile: { level: 'intermediate' },
      enrollment: { startDate: getDate(0) },
    });
  });
});

describe('the program chooser', () => {
  beforeEach(async () => {
    await launchInWeekThree();
    await openRoute('/program/choose');
  });

  it('calls starting the current program a restart, and names the loss', async () => {
    await pressControl('button', /Current/);
    expect(screen.getByRole('button', { name: 'Restart from week 1' })).toBeOnTheScreen();
    expect(screen.getByText(LOSS_TEXT)).toBeOnTheScreen();
  });

  it('starts an advanced program with her level raised to it', async () => {
    await pressControl('button', /^Full strength/i);
    await toggleSwitch('Change my level to Advanced');
    await pressControl('button', 'Start this program');
    expect(readSummary()).toMatchObject({
      profile: { level: 'advanced' },
      enrollment: { programId: 'full-strength' },
    });
  });
});

it.each([
  [1, /^Your streak is safe/],
  [3, /^Paused days never count as missed/],
])('a pause %i days after her last tick shows %s', async (day, text) => {
  const member = createLocalMember();
  member.tickItem(0, 'habit');
  member.applyAction({ type: 'setPaused', isPaused: true }, { day });
  await launchOnDay(member, 4);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('the review states one count of planned workouts after an unplanned activity', async () => {
  const member = createLocalMember({ minutesPerDay: 30 });
  member.applyAction({
    type: 'logActivity',
    date: getDate(0),
    logId: 'walk',
    title: 'Walk',
    minutes: 30,
    startedAt: null,
  });
  await launchOnDay(member, 7);
  await openRoute(`/reviews/${getDate(0)}`);
  expect(screen.getByLabelText('0 of 3 planned workouts')).toBeOnTheScreen();
  expect(screen.getByText(/^You fitted in 0 of 3 planned workouts/)).toBeOnTheScreen();
});

it('Today accepts a tick on the date that she resumed in a zone further east', async () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true });
  member.applyAction(
    { type: 'setPaused', isPaused: false },
    { day: 4, time: '00:10', zone: 'Pacific/Kiritimati' },
  );
  await launchOnDay(member, 3);
  await pressControl('checkbox', member.listItems(4, 'workout')[0].title);
  expect(readSummary().enrollment.completedWorkouts).toMatchObject([{ date: getDate(4) }]);
});
