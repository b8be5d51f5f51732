export const hasShareSheet = (): boolean => 'share' in navigator;

export const appLink = (path: string): string => `${window.location.origin}/${path}`;

export async function sendLink(title: string, url: string, text?: string): Promise<void> {
  if (!hasShareSheet()) return navigator.clipboard.writeText(url);
  await navigator.share({ title, text, url }).catch((error: Error) => {
    // Closing the sheet rejects too.
    if (error.name !== 'AbortError') throw error;
  });
}

export async function exportGpx(fileName: string, gpx: string): Promise<void> {
  const href = `data:application/gpx+xml;charset=utf-8,${encodeURIComponent(gpx)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
