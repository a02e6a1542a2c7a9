import { screen } from '@testing-library/react-native';

import { createLocalMember, getDate } from '@/test/support/localMember';

import { advanceTime, launchAsMember, launchOnDay, openRoute, pressControl } from './support/app';

const TOAST_NAME = /^New badge: First workout/;

const pressButton = (name) => pressControl('button', name);
const getHeading = (name) => screen.getByRole('heading', { name });

/** A member who logged a 150-minute activity on each of her first `dayCount` days. The first earns two badges. */
function createMemberWithActivities(dayCount) {
  const member = createLocalMember();
  for (let day = 0; day < dayCount; day += 1) {
    const activity = {
      date: getDate(day),
      logId: `hike-${day}`,
      title: 'Hike',
      minutes: 150,
      startedAt: null,
    };
    member.applyAction({ type: 'logActivity', ...activity }, { day });
  }
  return member;
}

describe('the badge toast', () => {
  test('counts the other unannounced badges', async () => {
    await launchOnDay(createMemberWithActivities(7), 6);

    expect(screen.getByRole('button', { name: TOAST_NAME })).toHaveTextContent(/And 5 more/);
  });

  test('is shown once for any number of unannounced badges', async () => {
    await launchOnDay(createMemberWithActivities(7), 6);
    await advanceTime(7_500);

    expect(screen.queryByText(/^New badge/)).toBeNull();
  });
});

describe('the reveal', () => {
  test('shows each badge of the toast in turn', async () => {
    await launchAsMember(createMemberWithActivities(1));
    await pressButton(TOAST_NAME);
    expect(getHeading('First workout')).toBeVisible();

    await pressButton('Next badge');
    expect(getHeading('Time for you')).toBeVisible();
  });

  test('leads to the gallery', async () => {
    await launchAsMember(createMemberWithActivities(1));
    await pressButton(TOAST_NAME);
    await pressButton('See all badges');

    expect(screen.getByText(/^2 of \d+ earned$/)).toBeVisible();
  });

  test('does not show a locked badge', async () => {
    await launchAsMember();
    await openRoute('/badges/reveal?ids=workouts-600');

    expect(screen.getByText('That’s no longer here')).toBeVisible();
  });
});

describe('the gallery', () => {
  beforeEach(async () => {
    await launchAsMember(createMemberWithActivities(1));
    await openRoute('/badges');
  });

  test('opens an earned badge with its date', async () => {
    await pressButton(/^First workout/);

    expect(screen.getByText('Earned 4 Jan 2027')).toBeVisible();
  });

  test('opens a locked badge with the remaining amount', async () => {
    await pressButton(/^Ten good hours/);

    expect(screen.getByText('450 to go, in your own time.')).toBeVisible();
  });

  test('opens another tier from a detail screen', async () => {
    await pressButton(/^Ten good hours/);
    await pressButton(/^Golden hours/);

    expect(screen.getByText('150 of 10,000')).toBeVisible();
  });
});
