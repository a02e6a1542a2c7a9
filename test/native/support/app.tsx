// Mocks linking, gestures and animations, so it must load before the router does.
import 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createApp } from '@/App';
import { DOUBLE_TAP_WINDOW_MS } from '@/components/ui/controls/pressGuard';
import { useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { closeMember } from '@/stores/member.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useToastStore } from '@/stores/toast.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { registerStyles } from './registerStyles';
import { services } from './services';
import { storeSignedInUser } from './storedData';

beforeEach(async () => {
  // In every time zone, 21:00 local time is later than her onboarding at midnight in New York.
  jest.useFakeTimers({ now: new Date(`${getDate(0)}T21:00`) });
  registerStyles();
  closeMember();
  useDeviceStore.setState({ isOnline: true, isForeground: true });
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  await AsyncStorage.clear();
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the root component from whatever AsyncStorage holds. */
export async function launchApp() {
  const App = createApp(services);
  await renderAsync(<App />);
  await advanceTime(0);
}

/** Discards the user's in-memory state, as the end of the process does, and launches from AsyncStorage. */
export async function restartApp() {
  await screen.unmountAsync();
  closeMember();
  useAuthStore.setState(useAuthStore.getInitialState());
  await launchApp();
}

export async function launchBeforeOnboarding() {
  await storeSignedInUser(null);
  await launchApp();
}

/** Opens Today on the day that `member` joined. */
export async function launchAsMember(member = createLocalMember()) {
  member.applyAction({ type: 'updateProfile', changes: { hasSeenSafetyAdvice: true } }, { time: '00:00' });
  await storeSignedInUser(member.state);
  await launchApp();
  return member;
}

/** Opens Today `day` days after `member` joined, at a local `time`. */
export function launchOnDay(member, day, time = '23:30') {
  jest.setSystemTime(new Date(`${getDate(day)}T${time}`));
  return launchAsMember(member);
}

export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function expectPointsToday(points) {
  expect(screen.getByLabelText(`${points} points today`)).toBeVisible();
}

export function expectStreak(dayCount) {
  expect(screen.getByLabelText(`${dayCount} day streak`)).toBeVisible();
}

export async function openRoute(path) {
  await act(async () => router.push(path));
  await advanceTime(0);
}

let touchTimestamp = 0;

/** A touch `intervalMs` after the previous one. The default is too long for a double tap. */
function createTouchEvent({ intervalMs = DOUBLE_TAP_WINDOW_MS, pageX = 200, pageY = 400 } = {}) {
  touchTimestamp += intervalMs;
  return { nativeEvent: { timestamp: touchTimestamp, pageX, pageY } };
}

export async function pressElement(element, touchOptions) {
  await fireEventAsync.press(element, createTouchEvent(touchOptions));
  await advanceTime(0);
}

export function pressControl(role, name, touchOptions) {
  return pressElement(screen.getByRole(role, { name }), touchOptions);
}

/** The touch that precedes the change event of a native control. */
export function startTouch(element, touchOptions) {
  return fireEventAsync(element, 'startShouldSetResponderCapture', createTouchEvent(touchOptions));
}

/** Testing Library's role query and `toBeChecked` do not support Android's switch, whose value prop is `on`. */
export function isSwitchOn(name) {
  const { value, on } = screen.getByLabelText(name).props;
  return value ?? on;
}

export async function toggleSwitch(name, touchOptions) {
  const element = screen.getByLabelText(name);
  await startTouch(element, touchOptions);
  await fireEventAsync(element, 'valueChange', !isSwitchOn(name));
  await advanceTime(0);
}

/** Starts the catalogue's first workout in `format` from its detail screen. */
export async function startWorkout(format) {
  const workout = catalog.workouts.list().find((candidate) => candidate.format === format);
  await openRoute(`/workouts/${workout.id}`);
  await pressControl('button', 'Start workout');
  return workout;
}
