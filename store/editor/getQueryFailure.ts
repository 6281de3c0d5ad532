import type { SerializedError } from '@reduxjs/toolkit';
import { getApiFailure, type ApiFailure } from '../../services/api/apiError';

/** Narrows the `error` of a query or mutation, which can also be a thrown exception. */
export function getQueryFailure(error: ApiFailure | SerializedError): ApiFailure {
  return 'status' in error ? error : getApiFailure(error);
}
