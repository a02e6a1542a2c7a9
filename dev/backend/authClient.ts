import { randomUUID } from 'node:crypto';

import { DEV_PROJECT_ID } from '../ports';
import { LOOPBACK_HOST } from './environment';
import { requestJson } from './requestJson';

export interface AccountDetails {
  name: string;
  email: string;
  password: string;
}

export interface Credentials {
  userId: string;
  idToken: string;
  refreshToken: string;
}

export type Account = AccountDetails & Credentials;

export function createAuthClient(authPort: number) {
  const origin = `http://${LOOPBACK_HOST}:${authPort}`;

  async function requestCredentials(
    endpoint: 'signUp' | 'signInWithPassword',
    request: { email: string; password: string; displayName?: string },
  ): Promise<Credentials> {
    const { localId, idToken, refreshToken } = await requestJson<{
      localId: string;
      idToken: string;
      refreshToken: string;
    }>(`${origin}/identitytoolkit.googleapis.com/v1/accounts:${endpoint}?key=emulator`, {
      method: 'POST',
      body: { ...request, returnSecureToken: true },
    });
    return { userId: localId, idToken, refreshToken };
  }

  /** Creates only the Auth user, signed in. Her first `syncActions` call creates her account document. */
  async function createAccount({
    name = 'Test Member',
    email = `member-${randomUUID()}@example.com`,
    password = randomUUID(),
  }: Partial<AccountDetails> = {}): Promise<Account> {
    const credentials = await requestCredentials('signUp', { email, password, displayName: name });
    return { name, email, password, ...credentials };
  }

  function signIn({ email, password }: Omit<AccountDetails, 'name'>): Promise<Credentials> {
    return requestCredentials('signInWithPassword', { email, password });
  }

  /** Production projects have this on by default, and it changes the error codes of sign-in. */
  async function enableEmailEnumerationProtection(): Promise<void> {
    await requestJson(`${origin}/emulator/v1/projects/${DEV_PROJECT_ID}/config`, {
      method: 'PATCH',
      body: { emailPrivacyConfig: { enableImprovedEmailPrivacy: true } },
    });
  }

  return { createAccount, signIn, enableEmailEnumerationProtection };
}
