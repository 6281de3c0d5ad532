import { eq } from 'drizzle-orm';
import type { NextFunction, Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { createNotFoundError, createValidationError, HttpError } from '../http/errors.ts';
import { generateImageId, getImageUrl, IMAGE_ID_PATTERN } from './imageUrls.ts';
import { resizeImage } from './resizeImage.ts';
import { images } from './tables.ts';

const MAX_UPLOAD_MEGABYTES = 10;
const COLUMNS_BY_FILE_NAME = { 'list.webp': images.listImage, 'detail.webp': images.detailImage };

const binarySchema = z.unknown().meta({ override: { type: 'string', format: 'binary' } });
const readUpload = multer({
  limits: { fileSize: MAX_UPLOAD_MEGABYTES * 2 ** 20, files: 1, fields: 5 },
}).single('image');

function parseImageUpload(request: Request, response: Response, next: NextFunction): void {
  void readUpload(request, response, (error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(
        new HttpError(
          413,
          'too_large',
          `This image is too big. The limit is ${MAX_UPLOAD_MEGABYTES} MB.`,
        ),
      );
    } else if (error) {
      next(new HttpError(400, 'malformed_request', 'Send one file, in the form field “image”.'));
    } else {
      next();
    }
  });
}

export const imageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/images/{id}/{fileName}',
    summary: 'Get an uploaded image in list or detail size',
    permission: 'guest',
    params: z.object({
      id: z.string().regex(IMAGE_ID_PATTERN, 'That is not an image address'),
      fileName: z.enum(['list.webp', 'detail.webp']),
    }),
    response: binarySchema,
    responseMediaType: 'image/webp',
    async handle({ params, response }, { database }) {
      const [image] = await database
        .select({ data: COLUMNS_BY_FILE_NAME[params.fileName] })
        .from(images)
        .where(eq(images.id, params.id));
      if (!image) {
        throw createNotFoundError();
      }
      response.set({
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      return image.data;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/editor/images',
    summary: 'Upload a JPEG, PNG or WebP image',
    permission: 'editor',
    bodyParser: { mediaType: 'multipart/form-data', middleware: parseImageUpload },
    body: z.object({ image: binarySchema.optional() }),
    response: z.object({
      url: z.string().describe('The detail size, relative to the server’s address.'),
    }),
    successStatus: 201,
    async handle({ request }, { database, getNow }) {
      if (!request.file) {
        throw createValidationError({ image: 'Choose an image' });
      }
      const id = generateImageId();
      const resizedImages = await resizeImage(request.file.buffer);
      await database
        .insert(images)
        .values({ id, ...resizedImages, createdAt: getNow().toISOString() });
      return { url: getImageUrl(id) };
    },
  }),
];
