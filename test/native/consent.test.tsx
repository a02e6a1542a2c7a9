import { screen } from '@testing-library/react-native';

import { useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';
import { createLocalMember } from '@/test/support/localMember';

import { fillField, launchApp, openRoute, pressControl, restartApp } from './support/app';
import { connectServer } from './support/server';
import { backend } from './support/services';
import { storeSignedInUser } from './support/storedData';

const STATEMENT = /18 or over.*terms.*health data/;

describe('sign-up', () => {
  beforeEach(async () => {
    await launchApp();
    await openRoute('/sign-up');
    await fillField('Your name', 'Ana');
    await fillField('Email', 'ana@example.test');
    await fillField('Password', 'a long password');
  });

  it('creates no account until she ticks the statement', async () => {
    await pressControl('button', 'Create account');

    expect(screen.getByRole('alert')).toHaveTextContent('Tick the statement below to carry on.');
    expect(backend.auth.signUp).not.toHaveBeenCalled();
  });

  it('stores her consent on the device', async () => {
    backend.auth.signUp.mockResolvedValueOnce({ id: 'ana', email: 'ana@example.test', displayName: 'Ana' });
    await pressControl('checkbox', STATEMENT);
    await pressControl('button', 'Create account');
    await restartApp();

    expect(useMemberStore.getState().hasConsented).toBe(true);
  });

  it('keeps her input while she reads Your data', async () => {
    await pressControl('button', 'Your data');
    expect(screen.getByText('Your coach and nutritionist')).toBeVisible();
    await pressControl('button', 'Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.test');
  });
});

describe('a member with no stored consent, offline', () => {
  let member;

  async function giveConsent() {
    await pressControl('checkbox', STATEMENT);
    await pressControl('button', 'Continue');
  }

  beforeEach(async () => {
    member = createLocalMember();
    await storeSignedInUser(member.state, { consent: null });
    await launchApp();
  });

  it.each(['/settings', '/messages/thread'])('cannot open %s', async (path) => {
    await expect(openRoute(path)).rejects.toThrow('was not handled by any navigator');
  });

  it('is shown the statement unticked', () => {
    expect(screen.getByRole('checkbox', { name: STATEMENT })).not.toBeChecked();
  });

  it('reaches Today by consenting', async () => {
    await giveConsent();

    expect(screen.getByText('Hello, Test')).toBeVisible();
  });

  it('is not asked again after a restart', async () => {
    await giveConsent();
    await restartApp();

    expect(screen.getByText('Hello, Test')).toBeVisible();
  });

  it('sends her consent, with its time, once she is online', async () => {
    const givenAt = Date.now();
    await giveConsent();
    await connectServer(member);

    expect(backend.callables.syncActions.mock.calls[0][0].consent).toEqual({ version: 1, givenAt });
  });

  it('is not asked once another device has stored her consent', async () => {
    await connectServer(member, { consent: { version: 1, givenAt: 0 } });

    expect(screen.getByText('Hello, Test')).toBeVisible();
  });

  it('can open account deletion instead', async () => {
    await pressControl('button', 'Delete account');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  });

  it('can sign out instead', async () => {
    backend.auth.signOut = async () => {};
    await pressControl('button', 'Sign out');

    expect(useAuthStore.getState().user).toBeNull();
  });
});
