import sharp from 'sharp';
import { createValidationError } from '../http/errors.ts';

const MAX_MEGAPIXELS = 50;
const LIST_SIZE_PIXELS = 560;
const DETAIL_SIZE_PIXELS = 1440;

// Uploads reach only these three decoders, whatever type they claim.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

function encodeImage(upload: Buffer, maxSizePixels: number): Promise<Buffer> {
  return sharp(upload)
    .autoOrient()
    .resize(maxSizePixels, maxSizePixels, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

function throwUnreadableImageError(): never {
  throw createValidationError({ image: 'We can’t read this image. Use a JPEG, PNG or WebP file.' });
}

/** Returns both stored sizes of `upload` as WebP without metadata; throws 422 if it is unusable. */
export async function resizeImage(
  upload: Buffer,
): Promise<{ listImage: Buffer; detailImage: Buffer }> {
  if (upload.length === 0) {
    throwUnreadableImageError();
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImageError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw createValidationError({
      image: `This image is too big. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    });
  }
  const detailImage = await encodeImage(upload, DETAIL_SIZE_PIXELS).catch(
    throwUnreadableImageError,
  );
  return { detailImage, listImage: await encodeImage(upload, LIST_SIZE_PIXELS) };
}
