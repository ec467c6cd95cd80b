import { setStringAsync } from 'expo-clipboard';

/** Desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!('share' in navigator)) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
