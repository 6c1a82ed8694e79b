import { TurboModuleRegistry } from 'react-native';

import { resolveApiBaseUrl } from './apiBaseUrl';

afterEach(() => jest.restoreAllMocks());

describe('resolveApiBaseUrl', () => {
  it('uses the configured address without its trailing slash', () => {
    expect(resolveApiBaseUrl({ apiUrl: 'https://api.example.com/', isRelease: true })).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'http://api.example.com'])('refuses %j in a release build', (apiUrl) => {
    expect(() => resolveApiBaseUrl({ apiUrl, isRelease: true })).toThrow('must start with https://');
  });

  it.each([
    ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8000'],
    ['http://[fe80::1]:8081/index.bundle', 'http://[fe80::1]:8000'],
    ['file:///var/containers/Kaizhang.app/main.jsbundle', 'http://localhost:8000'],
  ])('in a debug build loaded from %s, uses %s', (scriptURL, expected) => {
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ getConstants: () => ({ scriptURL }) });

    expect(resolveApiBaseUrl({ apiUrl: undefined, isRelease: false })).toBe(expected);
  });
});
