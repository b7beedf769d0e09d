import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import axios, { type AxiosRequestConfig } from 'axios';
import type { Schema } from 'yup';

const MOST_TEXT_BYTES = 5_000_000;
const MOST_IMAGE_BYTES = 20_000_000;
const IMAGE_TIMEOUT_MS = 60_000;

// React Native would otherwise send the reader's cookies along.
export const http = axios.create({ timeout: 10_000, withCredentials: false });

/** React Native's adapter ignores `maxContentLength`, so the limit is held on download progress. */
async function request(config: AxiosRequestConfig, mostBytes: number) {
  if (!config.url) {
    throw new Error('This source has no address');
  }
  const controller = new AbortController();
  const { data, headers } = await http.request<ArrayBuffer>({
    ...config,
    // As text, React Native would drop every chunk that holds one bad byte.
    responseType: 'arraybuffer',
    signal: controller.signal,
    onDownloadProgress({ loaded, total = 0 }) {
      if (Math.max(loaded, total) > mostBytes) {
        controller.abort();
      }
    },
  });
  // Progress counts the bytes before they are unzipped.
  if (data.byteLength > mostBytes) {
    throw new Error('The reply is too large');
  }
  return { bytes: new Uint8Array(data), type: String(headers['content-type']) };
}

export async function requestText(config: AxiosRequestConfig): Promise<string> {
  const { bytes, type } = await request(config, MOST_TEXT_BYTES);
  return new TextDecoder(/charset="?([\w-]+)/i.exec(type)?.[1]).decode(bytes);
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
  const { bytes, type } = await request(
    { url, timeout: IMAGE_TIMEOUT_MS },
    MOST_IMAGE_BYTES,
  );
  if (!type.startsWith('image/')) {
    throw new Error('The reply is not an image');
  }
  return bytes;
}
