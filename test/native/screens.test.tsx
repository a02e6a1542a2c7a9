import { fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PALETTES } from '@/constants/colors';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import {
  fillField,
  launchApp,
  launchAsMember,
  launchBeforeOnboarding,
  openRoute,
  pressControl,
} from './support/app';
import { backend } from './support/services';

const getHeading = (name) => screen.getByRole('heading', { name });

describe('before she has a plan', () => {
  test('a first launch opens Welcome', async () => {
    await launchApp();

    expect(getHeading('Daylily')).toBeVisible();
  });

  test('sign-up sends her details and waits for the backend', async () => {
    await launchApp();
    await pressControl('button', 'Get started');
    await fillField('Your name', 'Ana');
    await fillField('Email', 'ana@example.test');
    await fillField('Password', 'a long password');
    await pressControl('checkbox', /18 or over/);
    await pressControl('button', 'Create account');

    expect(backend.auth.signUp).toHaveBeenCalledWith({
      displayName: 'Ana',
      email: 'ana@example.test',
      password: 'a long password',
    });
    expect(screen.getByRole('button', { name: 'Create account' })).toBeBusy();
  });

  test('onboarding ends on Today', async () => {
    await launchBeforeOnboarding();
    await pressControl('checkbox', /Build muscle/);
    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Build my plan');

    expect(screen.getByText('Hello, Test')).toBeVisible();
  });
});

describe('tabs', () => {
  test('ticking a habit on Today adds its points', async () => {
    const [habit] = (await launchAsMember()).listItems(0, 'habit');
    expect(screen.getByLabelText('0 points today')).toBeVisible();

    await pressControl('checkbox', habit.title);

    expect(screen.getByLabelText('2 points today')).toBeVisible();
  });

  test('a search in the library leads to the workout detail', async () => {
    const workout = catalog.workouts.list()[0];
    await launchAsMember();
    await pressControl('tab', 'Workouts');
    await fillField('Search workouts', workout.title);
    await pressControl('button', workout.title);

    expect(screen.getByText(workout.description)).toBeVisible();
  });

  test('Nutrition lists the meals of the day', async () => {
    const [meal] = (await launchAsMember()).listItems(0, 'meal');
    await pressControl('tab', 'Nutrition');

    expect(getHeading('Nutrition')).toBeVisible();
    expect(screen.getByText(meal.title)).toBeVisible();
  });

  test('Progress draws a bar chart of her workouts', async () => {
    const member = createLocalMember();
    member.tickItem(0, 'workout');
    await launchAsMember(member);
    await pressControl('tab', 'Progress');

    const chart = screen.getByRole('slider', { name: /^Workouts per week: .*1$/ });
    await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    const bars = chart.findAll(
      ({ props }) => StyleSheet.flatten(props.style)?.backgroundColor === PALETTES.light.primary,
    );
    expect(bars.length).toBeGreaterThan(0);
  });
});

describe('other screens', () => {
  test('a habit can be ticked on its own screen', async () => {
    const [habit] = (await launchAsMember()).listItems(0, 'habit');
    await openRoute(`/habits/${habit.refId}`);
    await pressControl('checkbox', habit.title);

    expect(getHeading(habit.title)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: habit.title })).toBeChecked();
  });

  test('the dark theme in Settings changes the colours of Tailwind classes', async () => {
    await launchAsMember();
    await pressControl('button', 'Settings');
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('button', { name: 'Sign out' })).toHaveStyle({
      backgroundColor: PALETTES.dark.card,
    });
  });

  test('a thread shows her message while it is being sent', async () => {
    await launchAsMember();
    await openRoute('/messages/thread-1');
    await fillField('Message', 'Is it fine to train twice?');
    await pressControl('button', 'Send');

    expect(screen.getByText('Is it fine to train twice?')).toBeVisible();
    expect(screen.getByText('Sending…')).toBeVisible();
  });
});
