import { z } from 'zod';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

export function limitLength(
  schema: z.ZodString,
  { minLength = 0, maxLength }: LengthLimits,
  minLengthMessage = `Use at least ${minLength} characters`,
): z.ZodString {
  return schema
    .min(minLength, minLengthMessage)
    .max(maxLength, `Use at most ${maxLength} characters`);
}
