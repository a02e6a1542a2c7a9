import { fireEventAsync, screen } from '@testing-library/react-native';

import { launchApp, openRoute, pressControl } from './support/app';
import { backend } from './support/services';

const fillField = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

async function submitRefusedSignUp() {
  backend.auth.signUp.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'auth/email-already-in-use' }),
  );
  await launchApp();
  await openRoute('/sign-up');
  await fillField('Your name', 'Ana');
  await fillField('Email', 'ana@example.test');
  await fillField('Password', 'a long password');
  await pressControl('button', 'Create account');
}

test('a submission error stays when a field loses focus', async () => {
  await submitRefusedSignUp();
  await fireEventAsync(screen.getByLabelText('Password'), 'blur');

  expect(screen.getByText(/already an account/)).toBeVisible();
});

test('a submission error is cleared when a field changes', async () => {
  await submitRefusedSignUp();
  await fillField('Email', 'ana.b@example.test');

  expect(screen.queryByText(/already an account/)).toBeNull();
});

test('the password reset form starts with the email typed in the sign-in form', async () => {
  await launchApp();
  await openRoute('/sign-in');
  await fillField('Email', 'ana+gym@example.test');
  await pressControl('button', 'Forgot your password?');

  expect(screen.getByRole('button', { name: 'Send reset link' })).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana+gym@example.test');
});
