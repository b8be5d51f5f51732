import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { APP_SCHEME } from '@/constants/config';

/** Whether `sendLink` opens a share sheet. If not, it copies the link. */
export const hasShareSheet = (): boolean => true;

/** A link that opens the app at `path`. */
export const appLink = (path: string): string => `${APP_SCHEME}://${path}`;

export async function sendLink(title: string, url: string, text?: string): Promise<void> {
  await Share.share({ title, message: text ? `${text}\n${url}` : url });
}

export async function exportGpx(fileName: string, gpx: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(gpx);
  await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
}
