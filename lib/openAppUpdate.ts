import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

/** Opens the app's page in the platform's store. */
export async function openAppUpdate(): Promise<void> {
  const { ios, android } = Constants.expoConfig ?? {};
  const storeUrl = Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl;
  if (!storeUrl) throw new Error(`app.config.js has no store URL for ${Platform.OS}`);
  await Linking.openURL(storeUrl);
}
