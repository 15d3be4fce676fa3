import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

export function createHttpClient({ baseUrl, adapter }, getInstallId) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });
  client.interceptors.request.use(config => {
    config.headers.set('X-Install-Id', getInstallId());
    return config;
  });
  return client;
}
