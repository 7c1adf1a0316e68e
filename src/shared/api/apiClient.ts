import { create as createAxios } from 'axios';

import { scopeToServices } from '../services';

export const REQUEST_TIMEOUT_MS = 10_000;

export const getApiClient = scopeToServices(({ serverUrl }) =>
  createAxios({
    baseURL: `${serverUrl}/api/v1`,
    timeout: REQUEST_TIMEOUT_MS,
    // Django reads a list as `name=a&name=b`, without brackets.
    paramsSerializer: { indexes: null },
  }),
);
