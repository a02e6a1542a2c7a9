import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getAuth,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as signOutOfFirebase,
  updateProfile,
  type User,
} from 'firebase/auth';

import type { SignInValues, SignUpValues } from '@/domain/credentials';
import type { AuthUser } from '@/types/auth';

import { getErrorCode } from '../errors';

function toAuthUser(user: User): AuthUser {
  return { id: user.uid, email: user.email ?? '', displayName: user.displayName ?? '' };
}

export async function signUp({ displayName, email, password }: SignUpValues): Promise<AuthUser> {
  const { user } = await createUserWithEmailAndPassword(getAuth(), email, password);
  // The account exists even if this fails. The name only prefills onboarding on another device.
  updateProfile(user, { displayName }).catch(console.warn);
  return { ...toAuthUser(user), displayName };
}

export async function signIn({ email, password }: SignInValues): Promise<AuthUser> {
  return toAuthUser((await signInWithEmailAndPassword(getAuth(), email, password)).user);
}

export async function confirmPassword(password: string): Promise<void> {
  await getAuth().authStateReady();
  const user = getAuth().currentUser;
  if (!user?.email) throw new Error('confirmPassword was called while signed out');
  try {
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  } catch (error) {
    if (getErrorCode(error) !== 'auth/invalid-credential') throw error;
    // That code also covers an unknown email, but this one is the signed-in user's.
    throw new FirebaseError('auth/wrong-password', 'password does not match the signed-in user');
  }
}

export function sendPasswordReset(email: string): Promise<void> {
  return sendPasswordResetEmail(getAuth(), email);
}

export function signOut(): Promise<void> {
  return signOutOfFirebase(getAuth());
}

export function watchUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) => onChange(user?.uid ?? null));
}
