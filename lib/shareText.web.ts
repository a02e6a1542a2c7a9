/** Copies `text`, since many desktop browsers lack the Web Share API. */
export async function shareText(text: string): Promise<'shareSheet' | 'clipboard'> {
  await navigator.clipboard.writeText(text);
  return 'clipboard';
}
