import { randomBytes } from 'node:crypto';

/** 72 random bits. Sync carries an image address for most entities, and ids do not compress. */
export function generateImageId(): string {
  return randomBytes(9).toString('base64url');
}

export function getImageUrl(imageId: string): string {
  return `/images/${imageId}/detail.webp`;
}

export const IMAGE_ID_PATTERN = /^[\w-]{12}$/;
export const IMAGE_URL_PATTERN = /^\/images\/[\w-]{12}\/detail\.webp$/;
