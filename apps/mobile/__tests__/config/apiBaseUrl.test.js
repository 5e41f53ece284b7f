import resolveApiBaseUrl from '../../src/config/apiBaseUrl';

describe('resolveApiBaseUrl', () => {
  it("uses Metro's host in development", () => {
    const bundleUrl = 'http://laptop.example:8081/index.bundle?platform=ios';

    expect(resolveApiBaseUrl({ isDevelopment: true, bundleUrl })).toBe(
      'http://laptop.example:8000',
    );
  });

  it('removes padding and a trailing slash from the configured URL', () => {
    const build = { isDevelopment: false, configuredUrl: ' https://api.example.com/ ' };

    expect(resolveApiBaseUrl(build)).toBe('https://api.example.com');
  });

  it.each([undefined, 'http://api.example.com'])('rejects %s in a release build', configuredUrl => {
    expect(() => resolveApiBaseUrl({ isDevelopment: false, configuredUrl })).toThrow(
      /https HOLEWARD_API_URL/,
    );
  });
});
