import { requestFor } from '@flexshift/contract/core/request';
import {
  BUSINESS_TIME_HEADER,
  type FileReply,
  type ReplyOf,
  type Route,
} from '@flexshift/contract/core/route';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import { followBusinessTime } from '../clock';
import { ApiError, failures } from './errors';

export const TIMEOUT_MS = 10_000;
const SLOW_TIMEOUT_MS = 180_000;

export const apiUrl: string =
  Platform.OS === 'web'
    ? location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000');

export const http = axios.create({ baseURL: apiUrl, validateStatus: null });

/** One attempt at one call. Anything but success throws an `ApiError`. */
export async function send<R extends Route>(
  route: R,
  input: object,
  headers: Record<string, string> = {},
): Promise<ReplyOf<R>> {
  const { method, url, body } = requestFor(route, input);
  const wantsFile = route.reply === 'file';
  const abort = new AbortController();
  const limit = wantsFile || route.upload || route.slow ? SLOW_TIMEOUT_MS : TIMEOUT_MS;
  const timer = setTimeout(() => abort.abort(), limit);
  let response: AxiosResponse;
  try {
    response = await http.request({
      method,
      url,
      data: body,
      headers: route.upload ? { ...headers, 'content-type': 'application/octet-stream' } : headers,
      responseType: wantsFile ? 'arraybuffer' : 'json',
      signal: abort.signal,
    });
  } catch {
    if (abort.signal.aborted) throw new ApiError(0, failures.timeout);
    // Only the probe undoes this. If any reply could, one failing call would refetch all in a loop.
    onlineManager.setOnline(false);
    throw new ApiError(0, failures.offline);
  } finally {
    clearTimeout(timer);
  }

  const businessTime = response.headers[BUSINESS_TIME_HEADER];
  if (businessTime) followBusinessTime(businessTime);
  if (response.status >= 400) throw refusalIn(response, wantsFile);
  return wantsFile ? (fileIn(response) as ReplyOf<R>) : response.data;
}

function refusalIn({ status, headers, data }: AxiosResponse, isBytes: boolean): ApiError {
  // A proxy in front of the server answers with a page of its own.
  const isJson = String(headers['content-type']).includes('json');
  const body = isJson && isBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
  return new ApiError(status, body?.message ? body : failures.unreadable);
}

function fileIn({ headers, data }: AxiosResponse): FileReply {
  return {
    fileName: /filename="?([^";]+)/.exec(headers['content-disposition'])?.[1] ?? 'download',
    contentType: String(headers['content-type']),
    bytes: new Uint8Array(data),
  };
}
