import type { ApiRequest } from '@/types/apiClient';

export interface TestResponse {
  status: number;
  body?: any;
  headers?: Headers;
}

export type Transport = (request: ApiRequest) => Promise<TestResponse>;

export function createHttpTransport(baseUrl: string, extraHeaders = {}): Transport {
  return async ({ method, path, query = {}, body, token }) => {
    const parameters = Object.entries(query).filter(([, value]) => value !== undefined);
    const isMultipart = body instanceof FormData;
    const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(parameters)}`, {
      method,
      body: isMultipart ? body : JSON.stringify(body),
      headers: {
        ...extraHeaders,
        ...(!isMultipart && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('Content-Type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  };
}
