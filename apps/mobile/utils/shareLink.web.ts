/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink(text: string, path: string): Promise<'offered' | 'copied'> {
  const url = `${window.location.origin}/${path}`;
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ text, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
