import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  fillField,
  launchApp,
  launchBeforeOnboarding,
  openRoute,
  pressControl,
  restartApp,
} from './support/app';
import { backend } from './support/services';

async function submitRefusedSignUp() {
  backend.auth.signUp.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'auth/email-already-in-use' }),
  );
  await launchApp();
  await openRoute('/sign-up');
  await fillField('Your name', 'Ana');
  await fillField('Email', 'ana@example.test');
  await fillField('Password', 'a long password');
  await pressControl('checkbox', /18 or over/);
  await pressControl('button', 'Create account');
}

test('sign-up with an email in use says when a deleted account’s address is free', async () => {
  await submitRefusedSignUp();

  expect(screen.getByText(/free again within about 3 hours/)).toBeVisible();
});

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

test('sign-up shows an error for each invalid field', async () => {
  await launchApp();
  await openRoute('/sign-up');
  await fillField('Your name', 'Z');
  await fillField('Email', 'zoe@');
  await fillField('Password', 'short');
  await pressControl('button', 'Create account');

  const [nameError, emailError, passwordError] = screen.getAllByRole('alert');
  expect(nameError).toHaveTextContent(/2 to 30 characters/);
  expect(emailError).toHaveTextContent(/email address like/);
  expect(passwordError).toHaveTextContent(/8 to 128/);
});

describe('onboarding', () => {
  beforeEach(launchBeforeOnboarding);

  test('asks for a goal before it continues', async () => {
    await pressControl('button', 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one goal.');
  });

  test('keeps its draft across a restart', async () => {
    await pressControl('checkbox', /Endurance/);
    await pressControl('button', 'Continue');
    await pressControl('radio', /Advanced/);
    await restartApp();

    expect(screen.getByRole('radio', { name: /Advanced/ })).toBeChecked();
  });

  test('can be deferred and reopened', async () => {
    await pressControl('button', 'Finish later');
    await pressControl('button', 'Finish setting up');

    expect(screen.getByText('Step 1 of 4')).toBeVisible();
  });
});
