import { createHash } from 'node:crypto';
import { basename } from 'node:path';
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
export async function toWebp(bytes: Uint8Array): Promise<Buffer> {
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

const pathOf = (id: string): string => `/photos/${id}.webp`;
export const photoIdOf = (path: string): string => basename(path, '.webp');

/** Gives the photo's path, which is the same for the same picture. */
export async function insertPhoto(db: Database, bytes: Buffer): Promise<string> {
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await db
    .insertInto('photos')
    .values({ id, bytes, type: 'image/webp' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return pathOf(id);
}

/** Stores a picture for content that is saved in the same transaction. */
export async function savePhoto(trx: Database, original: Uint8Array): Promise<string> {
  return insertPhoto(trx, await toWebp(original));
}

/** The path of every stored photo. */
export async function listPhotos(db: Database): Promise<Set<string>> {
  return new Set((await db.selectFrom('photos').select('id').execute()).map(({ id }) => pathOf(id)));
}

export function findPhoto(db: Database, id: string): Promise<{ bytes: Buffer; type: string } | undefined> {
  return db.selectFrom('photos').select(['bytes', 'type']).where('id', '=', id).executeTakeFirst();
}
