import type { ApiSchemas } from '../../services/api/types';
import { transientApi } from '../api/transientApi';

export const accountApi = transientApi.injectEndpoints({
  endpoints: build => ({
    getAuthOptions: build.query<ApiSchemas['AuthOptions'], undefined>({
      query: () => ({ url: '/auth/options' }),
    }),
  }),
});
