import { AxiosError } from 'axios';

import { getApiFailure } from './api-error';

function buildAxiosError(code, data) {
  return new AxiosError('Request failed', code, undefined, undefined, data && { data });
}

it.each([
  ['no response', buildAxiosError(AxiosError.ERR_NETWORK), { kind: 'unreachable' }],
  ['a timeout', buildAxiosError(AxiosError.ETIMEDOUT), { kind: 'timeout' }],
  [
    'an API error body',
    buildAxiosError(AxiosError.ERR_BAD_REQUEST, {
      code: 'rate_limited',
      message: '',
      retryAfterSeconds: 9,
    }),
    { kind: 'refused', code: 'rate_limited', retryAfterSeconds: 9 },
  ],
  [
    'a proxy error page',
    buildAxiosError(AxiosError.ERR_BAD_RESPONSE, '<html>'),
    { kind: 'unexpected' },
  ],
  ['any other error', new TypeError(), { kind: 'unexpected' }],
])('classifies %s', (_title, error, expectedFailure) => {
  expect(getApiFailure(error)).toEqual(expectedFailure);
});
