import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';

/** Pushes `/form`, and returns a function that goes back from it, as its save does after an `await`. */
function openForm() {
  let navigateWhenFocused;
  function FormScreen() {
    navigateWhenFocused = useNavigateWhenFocused();
    return null;
  }
  renderRouter({ _layout: () => <Stack />, index: () => null, chat: () => null, form: FormScreen });
  act(() => router.push('/form'));
  return () => act(() => navigateWhenFocused(router.back));
}

test('a focused screen navigates at once', () => {
  const finishSave = openForm();
  finishSave();

  expect(screen).toHavePathname('/');
});

test('a removed screen does not pop the screen opened after it', () => {
  const finishSave = openForm();
  act(() => router.back());
  act(() => router.push('/chat'));
  finishSave();

  expect(screen).toHavePathname('/chat');
});

test('a covered screen navigates only when it regains focus', () => {
  const finishSave = openForm();
  act(() => router.push('/chat'));
  finishSave();
  expect(screen).toHavePathname('/chat');

  act(() => router.back());

  expect(screen).toHavePathname('/');
});
