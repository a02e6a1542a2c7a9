import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

/** On React Native, Firestore has no connectivity monitor, and waits out a back-off of up to 90 seconds. */
export async function restartNetwork(): Promise<void> {
  // The SDK runs operations in call order. Enqueueing both at once leaves no gap in which a read would fail.
  await Promise.all([disableNetwork(getFirestore()), enableNetwork(getFirestore())]);
}
