import { randomUUID } from 'node:crypto';

import { DEV_PROJECT_ID } from '../ports';
import { LOOPBACK_HOST } from './environment';
import { requestJson } from './requestJson';

export interface AccountDetails {
  name: string;
  email: string;
  password: string;
}

/** A signed-in account. */
export interface Account extends AccountDetails {
  userId: string;
  idToken: string;
}

interface AuthResponse {
  localId: string;
  idToken: string;
  displayName: string;
}

export function createAuthClient(authPort: number) {
  const origin = `http://${LOOPBACK_HOST}:${authPort}`;

  async function authenticate(
    endpoint: 'signUp' | 'signInWithPassword',
    request: { email: string; password: string; displayName?: string },
  ): Promise<Account> {
    const { localId, idToken, displayName } = await requestJson<AuthResponse>(
      `${origin}/identitytoolkit.googleapis.com/v1/accounts:${endpoint}?key=emulator`,
      { method: 'POST', body: { ...request, returnSecureToken: true } },
    );
    return { userId: localId, idToken, name: displayName, email: request.email, password: request.password };
  }

  /** Creates only the Auth user; her first `syncActions` call creates her account document. */
  function createAccount({
    name = 'Test Member',
    email = `member-${randomUUID()}@example.com`,
    password = randomUUID(),
  }: Partial<AccountDetails> = {}): Promise<Account> {
    return authenticate('signUp', { email, password, displayName: name });
  }

  function signIn({ email, password }: Omit<AccountDetails, 'name'>): Promise<Account> {
    return authenticate('signInWithPassword', { email, password });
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
