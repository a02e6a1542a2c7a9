import { screen } from '@testing-library/react-native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Wine from 'lucide-react-native/icons/wine';

import { getHabitIcon } from '@/components/habits/habitIcons';
import {
  ADOPT_NO_WINE,
  ADOPT_WALK,
  createMemberWithHabits,
  createMemberWithThreeKeptWeeks,
  tickHabitOnDays,
} from '@/test/support/habitActions';

import {
  expectPointsToday,
  fillField,
  launchAsMember,
  launchOnDay,
  openRoute,
  pressControl,
  restartApp,
  toggleSwitch,
} from './support/app';

const pressButton = (name) => pressControl('button', name);

async function startCustomHabit(title) {
  await openRoute('/habits/add');
  await pressButton('Write your own');
  await fillField('Habit name', title);
}

test('a count takes its target from the title, and rapid taps on Today complete it', async () => {
  await launchAsMember();
  await startCustomHabit('3 glasses of water');
  await pressControl('radio', 'Count it');
  await pressButton('Save');
  expect(screen.getByText('3 glasses · Every day')).toBeVisible();
  await pressButton('Back');
  await pressButton('One more: 3 glasses of water');
  await pressControl('button', 'One more: 3 glasses of water', { intervalMs: 200 });
  expect(screen.getByText('2 of 3 glasses')).toBeVisible();
  await pressControl('button', 'One more: 3 glasses of water', { intervalMs: 200 });

  expectPointsToday(2);
});

test('a habit to avoid has its own wording and no two-minute version', async () => {
  await launchAsMember();
  await startCustomHabit('No wine');
  await pressControl('radio', 'Avoid it');
  await pressControl('radio', 'Set days');
  await pressControl('checkbox', 'Fri');
  await pressButton('Save');

  expect(screen.getByText('To avoid · Mon, Tue, Wed, Thu')).toBeVisible();
  expect(screen.getByText('Went without today')).toBeVisible();
  expect(screen.queryByText(/two.minute/i)).toBeNull();
});

test('the form reports a duplicate title', async () => {
  await launchAsMember(createMemberWithHabits(ADOPT_WALK));
  await startCustomHabit(' walk 3 times a WEEK ');
  await pressButton('Save');

  expect(screen.getByText('You already have a habit with this name.')).toBeVisible();
});

test('the form reports an empty list of weekdays', async () => {
  await launchAsMember(createMemberWithHabits(ADOPT_NO_WINE));
  await openRoute('/habits/no-wine');
  await pressButton('Edit habit');
  for (const weekday of ['Mon', 'Tue', 'Wed', 'Thu']) await pressControl('checkbox', weekday);
  await pressButton('Save');

  expect(screen.getByText('Choose at least one day.')).toBeVisible();
});

test('an offline edit of the title, schedule and reminder persists across a restart', async () => {
  await launchAsMember(createMemberWithHabits(ADOPT_WALK));
  await openRoute('/habits/walk');
  await pressButton('Edit habit');
  await fillField('Habit name', 'Walk the dog');
  await pressButton('One more: Times a week');
  await toggleSwitch('Its own reminder');
  await pressButton('Save');
  await restartApp();
  await openRoute('/habits/walk');

  expect(screen.getByRole('heading', { name: 'Walk the dog' })).toBeVisible();
  expect(screen.getByText('4 times a week · Reminder at 09:00')).toBeVisible();
});

test('Today lists habits in the order that she sets', async () => {
  await launchAsMember(createMemberWithHabits(ADOPT_WALK, ADOPT_NO_WINE));
  await openRoute('/habits');
  await pressButton('Reorder');
  await pressButton('Move No wine on weeknights up');
  await pressButton('Done');
  await pressButton('Back');

  expect(screen.getAllByRole('checkbox', { name: /^(Walk 3|No wine)/ })[0]).toHaveAccessibleName(
    'No wine on weeknights',
  );
});

test('deleting a ticked habit removes it from Today and keeps its points', async () => {
  const member = createMemberWithHabits(ADOPT_WALK, ADOPT_NO_WINE);
  tickHabitOnDays(member, 'walk', [0]);
  await launchAsMember(member);
  await openRoute('/habits/walk');
  await pressButton('Delete this habit');
  await pressButton('Delete it');
  await pressButton('Back');

  expect(screen.queryByText(ADOPT_WALK.customTitle)).toBeNull();
  expectPointsToday(2);
});

describe('three habits kept as planned for three weeks', () => {
  const member = createMemberWithThreeKeptWeeks();

  beforeEach(() => launchOnDay(member, 21));

  test('have equal strength on Today, with no recovery prompt', () => {
    expect(screen.getAllByText('Budding · 67% strong')).toHaveLength(3);
    expect(screen.queryByText(/Two minutes counts|Welcome back/)).toBeNull();
  });

  test('show a run in weeks for the weekly one', async () => {
    await openRoute('/habits/walk');

    expect(screen.getByLabelText('3 week run')).toBeVisible();
  });

  test('are complete in the review', async () => {
    await openRoute('/reviews/2027-01-18');

    expect(screen.getAllByText(/(7 of 7|3 of 3|4 of 4) days/)).toHaveLength(3);
  });
});

test.each([
  ['Drink a glass of water first thing', GlassWater],
  ['Water the plants', Flower2],
  ['Walk after lunch', Footprints],
  ['No wine on weeknights', Wine],
])('the icon of "%s" matches its title', (title, icon) => {
  expect(getHabitIcon(title, undefined)).toBe(icon);
});
