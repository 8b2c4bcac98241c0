import { LIMITS } from '@branchline/domain/core/limits';
import { invalidField, tooLarge } from '@branchline/domain/core/refusal';
import sharp from 'sharp';

const FULL_EDGE = 2560;
const THUMB_EDGE = 320;

// Every photo is read once, so the cache would only hold memory and open files.
sharp.cache(false);

function refuseDamaged(): never {
  throw invalidField('file', 'That photo is damaged and cannot be read');
}

/** Upright JPEGs. Encoding afresh drops all metadata, the location with it. */
export async function preparePhoto(source: string | Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  const photo = sharp(source, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw tooLarge(`A photo can have at most ${LIMITS.photoPixels / 1_000_000} megapixels`);
  }
  const full = await photo
    .autoOrient()
    .resize(FULL_EDGE, FULL_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseDamaged);
  const thumb = await sharp(full)
    .resize(THUMB_EDGE, THUMB_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 72 })
    .toBuffer();
  return { full, thumb };
}
