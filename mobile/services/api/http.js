import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { API_URL } from '../../config';
import { i18n } from '../../localization';
import { syncClock } from '../clock';
import { refreshToken } from '../device/refreshToken';
import { answeredError, offlineError } from './apiError';

const http = axios.create({
  baseURL: API_URL,
  timeout: 30_000,
  headers: refreshToken.requestHeaders,
  paramsSerializer: { indexes: null },
  validateStatus: null,
});

/** A transport is an axios adapter. */
export function setTransport(transport) {
  http.defaults.adapter = transport;
}

function failUnanswered(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;

  onlineManager.setOnline(false);

  throw offlineError();
}

/** A refused download has its reason in the bytes that were asked for. */
function errorBody({ data, headers }) {
  const isJsonBytes =
    data instanceof ArrayBuffer && headers['content-type']?.includes('json');

  return isJsonBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** One exchange with the server. Gives the body, or throws an ApiError. */
export async function exchange({ token, headers, ...config }) {
  const sentAt = Date.now();

  const response = await http
    .request({
      ...config,
      headers: {
        'Accept-Language': i18n.language,
        Authorization: token && `Bearer ${token}`,
        ...headers,
      },
    })
    .catch(failUnanswered);

  const serverTime = response.headers['x-server-time'];

  if (serverTime) syncClock(serverTime, sentAt);

  if (response.status >= 400) {
    throw answeredError(response.status, errorBody(response));
  }

  return response.data;
}
