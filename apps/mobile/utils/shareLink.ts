import { APP_SCHEME } from '@city-guide/core/markdown';
import { Share } from 'react-native';

/** Offers the text, and a link that opens the app at `path`, to the system's share sheet. */
export async function shareLink(text: string, path: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: `${text}\n${APP_SCHEME}://${path}` });
  return 'offered';
}
