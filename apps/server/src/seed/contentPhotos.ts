import type { CityContent } from './contentSchema';

const MARKDOWN_IMAGE = /(!\[[^\]\n]{0,500}\]\()([^\s()]+)/g;
const isFile = (address: string): boolean => !/^(https?:|\/)/.test(address);

/** The content with the path of each picture file replaced, in spots' photos and in Markdown images. */
export function replacePhotoFiles(content: CityContent, replace: (path: string) => string): CityContent {
  const photo = (address: string) => (isFile(address) ? replace(address) : address);
  const text = (markdown: string) =>
    markdown.replace(MARKDOWN_IMAGE, (_, start: string, address: string) => start + photo(address));
  const withBody = <Item extends { body: string; bodyEn?: string }>(item: Item): Item => ({
    ...item,
    body: text(item.body),
    bodyEn: item.bodyEn && text(item.bodyEn),
  });
  return {
    ...content,
    spots: content.spots.map((spot) => ({ ...spot, photos: spot.photos.map(photo) })),
    notices: content.notices.map(withBody),
    trialPrograms: content.trialPrograms.map(withBody),
    transportGuides: content.transportGuides.map((guide) => ({
      ...guide,
      howTo: text(guide.howTo),
      howToEn: guide.howToEn && text(guide.howToEn),
    })),
  };
}

export function photoFilesOf(content: CityContent): string[] {
  const paths = new Set<string>();
  replacePhotoFiles(content, (path) => {
    paths.add(path);
    return path;
  });
  return [...paths];
}
