import { getBaseUrl, hasSameHttpsOrigin } from './endpointUrl';

describe('hasSameHttpsOrigin', () => {
  const endpointUrl = 'https://media.example/v1';

  it.each(['https://media.example/a.jpg', 'HTTPS://Media.Example:443/a.jpg'])(
    'accepts %s',
    (url) => {
      expect(hasSameHttpsOrigin(url, endpointUrl)).toBe(true);
    },
  );

  it.each([
    'http://media.example/a.jpg',
    'https://media.example:8443/a.jpg',
    'https://media.example.other.example/a.jpg',
    'https://media.example@other.example/a.jpg',
    'https://other.example/https://media.example/',
    '/a.jpg',
  ])('refuses %s', (url) => {
    expect(hasSameHttpsOrigin(url, endpointUrl)).toBe(false);
  });
});

describe('getBaseUrl', () => {
  it('removes a trailing slash', () => {
    expect(getBaseUrl('https://media.example/v1/')).toBe('https://media.example/v1');
  });

  it.each([
    [null, 'ENDPOINT_NOT_CONFIGURED'],
    ['http://media.example', 'INSECURE_URL'],
  ])('refuses %s with %s', (url, code) => {
    expect(() => getBaseUrl(url)).toThrow(expect.objectContaining({ code }));
  });
});
