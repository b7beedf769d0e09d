import { fromByteArray } from 'base64-js';

export const svgBytes = (width: number, height: number, shapes: string) =>
  new TextEncoder().encode(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes}</svg>`,
  );

export const svgUri = (bytes: Uint8Array) =>
  `data:image/svg+xml;base64,${fromByteArray(bytes)}`;
