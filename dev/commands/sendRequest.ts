import axios from 'axios';

interface RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  token?: string;
}

export class RequestError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the response body; throws `RequestError` for a status of 400 or above. */
export async function sendRequest<ResponseBody>(
  apiUrl: string,
  { method, path, body, token }: RequestOptions,
): Promise<ResponseBody> {
  const { status, data } = await axios.request<ResponseBody>({
    method,
    url: apiUrl + path,
    data: body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    validateStatus: null,
  });
  if (status >= 400) {
    throw new RequestError(status, `${method} ${path} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}
