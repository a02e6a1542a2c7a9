import { Redirect } from 'expo-router';

import { useHomePath } from '@/hooks/account/useHomePath';

/** Leads to the first screen of whoever is signed in. */
export default function HomeScreen() {
  return <Redirect href={useHomePath()} />;
}
