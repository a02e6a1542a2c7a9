import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import * as auth from './auth';
import { authPersistence } from './authPersistence';
import * as callables from './callables';
import * as catalog from '../firestore/catalog';
import * as community from '../firestore/community';
import * as inbox from '../firestore/inbox';
import * as members from '../firestore/members';
import * as messages from '../firestore/messages';
import * as network from '../firestore/network';
import * as roster from '../firestore/roster';
import * as staff from '../firestore/staff';
import * as together from '../firestore/together';

/** Everything that needs the Firebase SDK, behind one module so that it loads as one lazy chunk. */
export function createBackend(options: FirebaseOptions) {
  initializeAuth(initializeApp(options), { persistence: authPersistence });
  // Firestore logs being offline as an error, and offline is a normal state here.
  setLogLevel('silent');
  return { auth, callables, catalog, community, inbox, members, messages, network, roster, staff, together };
}

export type Backend = ReturnType<typeof createBackend>;
