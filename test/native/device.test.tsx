import { TZDate } from '@date-fns/tz';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { PALETTES } from '@/constants/colors';
import { TAB_BAR_MARGIN } from '@/constants/layout';
import { useMemberStore } from '@/stores/member.store';

import {
  advanceTime,
  launchApp,
  launchAsMember,
  launchBeforeOnboarding,
  openRoute,
  pressControl,
  startWorkout,
} from './support/app';

/** The value of a style `property` on the nearest host ancestor of `element` that sets it. */
function getAncestorStyle({ parent }, property) {
  if (!parent) return undefined;
  const style = typeof parent.type === 'string' ? StyleSheet.flatten(parent.props.style) : undefined;
  return style?.[property] ?? getAncestorStyle(parent, property);
}

describe('safe-area insets', () => {
  const insets = { top: 59, right: 0, bottom: 34, left: 0 };

  function emitInsets() {
    const frame = { x: 0, y: 0, width: 393, height: 852 };
    return fireEventAsync(screen.UNSAFE_getAllByType('RNCSafeAreaProvider')[0], 'insetsChange', {
      nativeEvent: { insets, frame },
    });
  }

  test('the header starts below the status bar', async () => {
    await launchAsMember();
    await emitInsets();

    expect(screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1)).toHaveStyle({ paddingTop: insets.top });
  });

  test('the footer ends above the home indicator', async () => {
    await launchApp();
    await emitInsets();

    const button = screen.getByRole('button', { name: 'Get started' });
    expect(getAncestorStyle(button, 'paddingBottom')).toBeGreaterThan(insets.bottom);
  });

  test('the tab bar floats above the home indicator', async () => {
    await launchAsMember();
    await emitInsets();

    const tab = screen.getByRole('tab', { name: 'Today' });
    expect(getAncestorStyle(tab, 'bottom')).toBe(insets.bottom + TAB_BAR_MARGIN);
  });
});

test('colour variables resolve inside the Modal of a sheet', async () => {
  await launchAsMember();
  await pressControl('button', 'Swap');

  const closeButton = screen.getByRole('button', { name: 'Close' });
  expect(getAncestorStyle(closeButton, 'backgroundColor')).toBe(PALETTES.light.background);
});

describe('the time picker', () => {
  // Its standard offset changed in 2024. The native picker uses the device's zone unless given `timeZoneName`.
  const DEVICE_ZONE = 'Asia/Almaty';

  const openNativePicker = Platform.select({
    async ios() {
      const picker = screen.getByLabelText('Class reminder time');
      return {
        date: new TZDate(picker.props.date, picker.props.timeZoneName ?? DEVICE_ZONE),
        emitChange: (timestamp) => fireEventAsync(picker, 'change', { nativeEvent: { timestamp } }),
      };
    },
    async android() {
      await pressControl('button', /^Class reminder time/);
      const [{ value, timeZoneName, onChange }] = DateTimePickerAndroid.open.mock.lastCall;
      return {
        date: new TZDate(value.getTime(), timeZoneName ?? DEVICE_ZONE),
        emitChange: (timestamp) => act(async () => onChange({ type: 'set' }, new Date(timestamp))),
      };
    },
  });

  async function openReminderPicker() {
    await launchAsMember();
    await pressControl('button', 'Settings');
    await pressControl('button', /^Reminders/);
    return openNativePicker();
  }

  const getReminderTime = () => useMemberStore.getState().member.summary.profile.reminderTime;

  test('it shows her reminder time when the native UTC offset differs from the JavaScript one', async () => {
    const { date } = await openReminderPicker();

    expect(format(date, 'HH:mm')).toBe(getReminderTime());
  });

  test('a time picked in Settings becomes her reminder time', async () => {
    const { date, emitChange } = await openReminderPicker();
    await emitChange(date.setHours(18, 45));

    expect(getReminderTime()).toBe('18:45');
  });
});

describe('the note field', () => {
  async function openNoteField() {
    await launchAsMember();
    await openRoute('/entries/edit');
    return screen.getByLabelText(/^Note/);
  }

  if (Platform.OS === 'ios') {
    test('it does not scroll, so that UIKit scrolls the screen to reveal it', async () => {
      expect(await openNoteField()).toHaveProp('scrollEnabled', false);
    });
  } else {
    test('it has a translucent selection and an opaque cursor', async () => {
      expect((await openNoteField()).props).toMatchObject({
        selectionColor: `${PALETTES.light.primary}4D`,
        cursorColor: PALETTES.light.primary,
      });
    });
  }
});

test('a switch has a name for the screen reader', async () => {
  await launchAsMember();
  await pressControl('button', 'Settings');
  await pressControl('button', /^Reminders/);

  expect(screen.getByLabelText('Class reminders')).toHaveProp('accessibilityLabel', 'Class reminders');
});

if (Platform.OS === 'android') {
  test('a screen regains its full height when the keyboard closes', async () => {
    await launchApp();
    const getFrame = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
    const emitKeyboardEvent = (name, screenY) =>
      act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
    await fireEventAsync(getFrame(), 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: 800 } },
    });

    await emitKeyboardEvent('keyboardDidShow', 500);
    expect(getFrame()).toHaveStyle({ paddingBottom: 300 });
    await emitKeyboardEvent('keyboardDidHide', 752);
    expect(getFrame()).toHaveStyle({ paddingBottom: 0 });
  });

  describe('the hardware back button', () => {
    async function pressHardwareBack() {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime(0);
    }

    test('returns to the previous onboarding step with its answer kept', async () => {
      await launchBeforeOnboarding();
      await pressControl('checkbox', /Build muscle/);
      await pressControl('button', 'Continue');
      await pressHardwareBack();

      expect(screen.getByRole('checkbox', { name: /Build muscle/ })).toBeChecked();
    });

    test('defers onboarding from its first step', async () => {
      await launchBeforeOnboarding();
      await pressHardwareBack();

      expect(screen.getByRole('button', { name: 'Finish setting up' })).toBeVisible();
    });

    test('pauses the player and asks before leaving', async () => {
      await launchAsMember();
      await startWorkout('gif');
      await pressHardwareBack();

      expect(screen.getByRole('heading', { name: 'End this workout?' })).toBeVisible();
      expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    });

    test('leaves a resumable workout once she confirms', async () => {
      await launchAsMember();
      await startWorkout('gif');
      await pressHardwareBack();
      await pressControl('button', 'Finish it later');

      expect(screen.getByRole('button', { name: 'Resume workout' })).toBeVisible();
    });
  });
}
