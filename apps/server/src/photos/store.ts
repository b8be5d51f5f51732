import { createHash } from 'node:crypto';
import { MAX_PHOTO_MEGABYTES } from '@city-guide/core/admin';
import type { Metadata } from 'sharp';
import type { Database } from '../db/database';
import { ApiError } from '../errors';

export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const MAX_PHOTO_PIXELS = 110_000_000;
const LONGEST_SIDE = 1600;
const QUALITY = 80;
const READY_BYTES = 300 * 1024;

/** A picture that is already as we would make it is spared a second lossy pass. */
const isReady = ({ format, width, height, pages = 1, exif, xmp, icc }: Metadata): boolean =>
  format === 'webp' && Math.max(width, height) <= LONGEST_SIDE && pages === 1 && !exif && !xmp && !icc;

/** Upright, no larger than a phone needs, and with none of the camera's metadata, which may hold a position. */
async function toWebp(bytes: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true });
    if (bytes.length <= READY_BYTES && isReady(await picture.metadata())) return Buffer.from(bytes);
    return await picture
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: QUALITY })
      .toBuffer();
  } catch {
    throw new ApiError(
      422,
      'bad_photo',
      'The file is not a JPEG, PNG or WebP picture of up to 110 megapixels. Save it as JPEG and try again.',
    );
  }
}

/** Stores a picture and gives its path, which is the same for the same picture. */
export async function savePhoto(db: Database, original: Uint8Array): Promise<string> {
  const bytes = await toWebp(original);
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await db
    .insertInto('photos')
    .values({ id, bytes, type: 'image/webp' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return `/photos/${id}.webp`;
}

export function findPhoto(db: Database, id: string): Promise<{ bytes: Buffer; type: string } | undefined> {
  return db.selectFrom('photos').select(['bytes', 'type']).where('id', '=', id).executeTakeFirst();
}
