import { isAxiosError } from 'axios';
import type { ApiSchemas } from './types';

/** A failed request, in a form that Redux can store. `message` is in the user's words. */
export type ApiFailure = ApiSchemas['ErrorResponse'] & {
  /** Null unless the Sidestage server itself answered. */
  status: number | null;
};

const UNREACHABLE_FAILURE: ApiFailure = {
  status: null,
  code: 'unreachable',
  message: 'Can’t reach Sidestage. Check your connection.',
};

/** Describes `error`. A response without our error body, such as a proxy's, counts as no answer. */
export function getApiFailure(error: unknown): ApiFailure {
  const response = isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)
    ? error.response
    : undefined;
  const { code, message, fieldErrors } = response?.data ?? {};
  return response && code && message
    ? { status: response.status, code, message, fieldErrors }
    : UNREACHABLE_FAILURE;
}

/** Whether the same request may succeed later. */
export function isRetryable({ status }: ApiFailure): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}

/** `unauthenticated` means that the keychain lost the token, as after a restore to a new phone. */
export function isSessionExpired({ code }: ApiFailure): boolean {
  return code === 'token_expired' || code === 'unauthenticated';
}

/** Whether a query's `error` says that no such entity is published. A malformed id gives 422. */
export function isNotFound(error: unknown): boolean {
  const status = (error as ApiFailure | undefined)?.status;
  return status === 404 || status === 422;
}
