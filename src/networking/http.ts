import axios, { type AxiosRequestConfig } from 'axios';
import type { Schema } from 'yup';

const MOST_TEXT_BYTES = 5_000_000;
const MOST_IMAGE_BYTES = 20_000_000;
const IMAGE_TIMEOUT_MS = 60_000;

// React Native would otherwise send the reader's cookies along.
export const http = axios.create({ timeout: 10_000, withCredentials: false });

/** React Native's adapter ignores `maxContentLength`, so the limit is held on download progress. */
async function request<Body>(config: AxiosRequestConfig, mostBytes: number) {
  if (!config.url) {
    throw new Error('This source has no address');
  }
  const controller = new AbortController();
  return http.request<Body>({
    ...config,
    signal: controller.signal,
    onDownloadProgress({ loaded, total = 0 }) {
      if (Math.max(loaded, total) > mostBytes) {
        controller.abort();
      }
    },
  });
}

export async function requestText(config: AxiosRequestConfig): Promise<string> {
  const reply = await request<string>(
    { ...config, responseType: 'text' },
    MOST_TEXT_BYTES,
  );
  return reply.data;
}

export async function requestJson<Shape>(
  config: AxiosRequestConfig,
  schema: Schema<Shape>,
): Promise<Shape> {
  return schema.validateSync(JSON.parse(await requestText(config)), {
    strict: true,
  });
}

export async function requestImage(url: string): Promise<Uint8Array> {
  const { headers, data } = await request<ArrayBuffer>(
    { url, responseType: 'arraybuffer', timeout: IMAGE_TIMEOUT_MS },
    MOST_IMAGE_BYTES,
  );
  if (!String(headers['content-type']).startsWith('image/')) {
    throw new Error('The reply is not an image');
  }
  return new Uint8Array(data);
}
