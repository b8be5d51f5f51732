export const hasShareSheet = (): boolean => 'share' in navigator;

export async function sendLink(title: string, url: string): Promise<void> {
  if (!hasShareSheet()) return navigator.clipboard.writeText(url);
  await navigator.share({ title, url }).catch((error: Error) => {
    // Closing the sheet rejects too.
    if (error.name !== 'AbortError') throw error;
  });
}

export async function exportGpx(fileName: string, gpx: string): Promise<void> {
  const href = `data:application/gpx+xml;charset=utf-8,${encodeURIComponent(gpx)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
