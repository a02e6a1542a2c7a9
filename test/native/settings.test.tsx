import { screen } from '@testing-library/react-native';

import { createLocalMember } from '@/test/support/localMember';

import { launchApp, launchAsMember, pressControl, restartApp } from './support/app';
import { connectServer, flushOutbox, launchWithServer } from './support/server';
import { services } from './support/services';
import { storeSignedInUser } from './support/storedData';

const pressButton = (name) => pressControl('button', name);

async function openSetting(name) {
  await pressButton('Settings');
  await pressButton(name);
}

test('becoming pregnant starts a pregnancy program and shows the safety advice', async () => {
  await storeSignedInUser(createLocalMember().state);
  await launchApp();
  await openSetting(/^Pregnancy/);
  await pressControl('radio', 'Pregnant');
  await pressButton('Save');
  await pressButton('Start this program');
  await pressButton('Back');

  expect(screen.getByText(/Check with your midwife or doctor/)).toBeVisible();
});

test('unticking Gym restores the equipment that she had before', async () => {
  await launchAsMember();
  await openSetting(/^Time, place and equipment/);
  await pressControl('checkbox', 'Dumbbells');
  await pressControl('checkbox', 'Gym');
  expect(screen.getByRole('checkbox', { name: 'Kettlebell' })).toBeChecked();
  await pressControl('checkbox', 'Gym');

  expect(screen.getByRole('checkbox', { name: 'Kettlebell' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Dumbbells' })).toBeChecked();
});

describe('membership', () => {
  const ACTIVE_TEXT = /Your membership is active/;

  beforeEach(() => {
    services.subscriptions = {
      getEntitlements: async () => [],
      purchase: jest.fn(async () => ['membership']),
    };
  });

  async function purchaseMembership() {
    await launchWithServer();
    await openSetting(/^Membership/);
    await pressButton('Start a membership');
  }

  test('is active after a purchase', async () => {
    await purchaseMembership();

    expect(screen.getByText(ACTIVE_TEXT)).toBeVisible();
  });

  test('is inactive after a purchase that grants no entitlement', async () => {
    services.subscriptions.purchase.mockResolvedValue([]);
    await purchaseMembership();

    expect(screen.queryByText(ACTIVE_TEXT)).toBeNull();
  });

  test('is inactive after a restart if the subscription service does not report the purchase', async () => {
    await purchaseMembership();
    await flushOutbox();
    await restartApp();
    await openSetting(/^Membership/);

    expect(screen.getByRole('button', { name: 'Start a membership' })).toBeVisible();
    expect(screen.queryByText(ACTIVE_TEXT)).toBeNull();
  });

  test('is active if the server stores an entitlement', async () => {
    await connectServer(await launchAsMember(), { entitlements: ['membership'] });
    await openSetting(/^Membership/);

    expect(screen.getByText(ACTIVE_TEXT)).toBeVisible();
  });
});
