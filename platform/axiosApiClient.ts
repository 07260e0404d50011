import { create as createAxios, isAxiosError } from 'axios';
import { ApiError } from '@/lib/apiError';
import type { ApiClient, ApiRequest } from '@/types/apiClient';
import type { ErrorBody } from '@domain/errors';

const REQUEST_TIMEOUT_MS = 12_000;
const FILE_TRANSFER_TIMEOUT_MS = 90_000;

export function createAxiosApiClient(baseUrl: string): ApiClient {
  const http = createAxios({ baseURL: baseUrl });

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const { method, path, query, body, token, isDownload } = request;
    try {
      const response = await http.request<Body>({
        method,
        url: path,
        params: query,
        data: body,
        responseType: isDownload ? 'arraybuffer' : undefined,
        timeout:
          isDownload || body instanceof FormData ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      // Text instead of JSON is a truncated response, or the sign-in page of a Wi-Fi network.
      if (typeof response.data === 'string' && response.status !== 204) throw new ApiError(null);
      return response.data;
    } catch (error) {
      if (!isAxiosError<ErrorBody>(error)) throw error;
      // An AxiosError holds the token and the request body, so it must not leave this module.
      const { status = 0, data } = error.response ?? {};
      throw status >= 400 ? new ApiError(status, data) : new ApiError(null);
    }
  }

  return { baseUrl, sendRequest };
}
