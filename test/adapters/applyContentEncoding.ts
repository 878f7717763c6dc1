import { AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';
import { gzipSync, strToU8 } from 'fflate';

/** Reproduces React Native's NetworkingModule, which compresses a string body and removes Content-Encoding from any other. */
export function applyContentEncoding(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  if (config.headers.get('Content-Encoding') !== 'gzip') {
    return config;
  }
  if (typeof config.data === 'string') {
    return { ...config, data: gzipSync(strToU8(config.data), { mtime: 0 }) };
  }
  const headers = new AxiosHeaders(config.headers);
  headers.delete('Content-Encoding');
  return { ...config, headers };
}
