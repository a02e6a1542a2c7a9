import { buildAction, parseZonedTime } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { decodeSummary } from '@/domain/member/storedFormat';

import { backend } from './backend';

export const TEST_ZONE = 'America/New_York';

/** A Wednesday. Tests run at a fixed local time, so that none depends on when it is run. */
export const TODAY = '2027-01-06';
export const NOW = `${TODAY}T12:00`;

export function toInstant(localTime, zone = TEST_ZONE) {
  return parseZonedTime(localTime, zone);
}

export function createAction(payload, localTime = NOW) {
  return buildAction(payload, { at: toInstant(localTime), zone: TEST_ZONE });
}

/** Creates an account that has consented and not onboarded, as sign-up leaves it. */
export async function createSignedUpAccount() {
  const account = await backend.createAccount();
  await backend.sendActions(account, []);
  return account;
}

/** Creates an account and onboards it through the real callable. */
export async function createMember({ joinedAt = `${TODAY}T06:00`, now = NOW, ...answers } = {}) {
  const account = await backend.createAccount({ name: answers.displayName });
  const summaryRef = backend.firestore.doc(`members/${account.userId}`);

  const member = {
    ...account,
    setServerTime: (localTime) => backend.setServerClock(account.userId, toInstant(localTime)),
    readSummary: async () => decodeSummary((await summaryRef.get()).data()),
    readDay: async (date = TODAY) => (await summaryRef.collection('days').doc(date).get()).data(),
    /** Suppresses the toast for badges earned during set-up. */
    async markBadgesAnnounced() {
      const badgeIds = (await member.readSummary()).badges.map(({ id }) => id);
      await member.sendAction({ type: 'markBadgesAnnounced', badgeIds });
    },
    /** Sends one action, and throws if it is refused. */
    async sendAction(payload, localTime = `${now.slice(0, 10)}T07:00`) {
      const { refusals } = await backend.sendActions(account, [createAction(payload, localTime)]);
      if (refusals.length > 0) throw new Error(`${payload.type} was refused with ${refusals[0].reason}`);
    },
  };

  await member.setServerTime(joinedAt);
  await member.sendAction({ type: 'completeOnboarding', answers: buildOnboardingAnswers(answers) }, joinedAt);
  await member.setServerTime(now);
  return member;
}
