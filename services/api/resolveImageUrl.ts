export type ImageSize = 'list' | 'detail';

/** Returns the address of an uploaded image at `size`. An outside address has one size. */
export function resolveImageUrl(imageUrl: string, size: ImageSize, baseUrl: string): string {
  return imageUrl.startsWith('/')
    ? baseUrl + imageUrl.replace('detail.webp', `${size}.webp`)
    : imageUrl;
}
