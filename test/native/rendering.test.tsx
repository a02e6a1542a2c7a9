import { act, renderHook, screen } from '@testing-library/react-native';

import { useMember } from '@/hooks/member/useMember';
import { dispatchAction } from '@/stores/member.store';
import { updateOwnProfile } from '@/stores/memberState.store';

import { advanceTime, launchAsMember, pressControl } from './support/app';

const getGreeting = () => screen.getByText(/^Hello, /, { includeHiddenElements: true });

test('a hidden tab renders a change only when it is shown again', async () => {
  await launchAsMember();
  await pressControl('tab', 'Nutrition');
  await advanceTime(100);
  await advanceTime(0);
  await act(() => updateOwnProfile({ displayName: 'Renamed' }));
  expect(getGreeting()).toHaveTextContent('Hello, Test');

  await pressControl('tab', 'Today');
  expect(getGreeting()).toHaveTextContent('Hello, Renamed');
});

test('useMember does not re-render when its selector builds an equal object', async () => {
  await launchAsMember();
  const onRender = jest.fn();
  renderHook(() => onRender(useMember(({ profile }) => ({ level: profile.level }))));
  await act(() => dispatchAction({ type: 'setPaused', isPaused: true }));

  expect(onRender).toHaveBeenCalledTimes(1);
});
