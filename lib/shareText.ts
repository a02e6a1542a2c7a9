import { Share } from 'react-native';

/** Opens the share sheet. Resolves to where `text` went. */
export async function shareText(text: string): Promise<'shareSheet' | 'clipboard'> {
  await Share.share({ message: text });
  return 'shareSheet';
}
