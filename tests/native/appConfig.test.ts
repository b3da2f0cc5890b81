import { execFileSync } from 'node:child_process';

import buildExpoConfig from '../../app.config';

const VALID_ENVIRONMENT = {
  API_URL: 'https://api.wayside.example',
  MAP_STYLE_URL: 'https://map.wayside.example/light.json',
  TERMS_URL: 'https://wayside.example/terms',
};

describe('app.config.ts', () => {
  function buildConfig(overrides: Record<string, string> = {}) {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...VALID_ENVIRONMENT, ...overrides });
    return buildExpoConfig({
      config: {},
      projectRoot: '.',
      staticConfigPath: null,
      packageJsonPath: null,
    });
  }

  afterEach(() => jest.restoreAllMocks());

  it.each(Object.keys(VALID_ENVIRONMENT))('fails without %s', (variableName) => {
    expect(() => buildConfig({ [variableName]: '' })).toThrow(variableName);
  });

  it('fails with an http API URL', () => {
    expect(() => buildConfig({ API_URL: 'http://api.wayside.example' })).toThrow('API_URL');
  });

  it('uses the light style in dark mode by default', () => {
    expect(buildConfig().extra?.appConfig.mapStyleUrls.dark).toBe(VALID_ENVIRONMENT.MAP_STYLE_URL);
  });
});

describe('generated native configuration', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...VALID_ENVIRONMENT } },
  );
  const { android, ios } = JSON.parse(output.toString())._internal.modResults;

  it('asks Android for location, network and haptics only', () => {
    const permissions: { $: Record<string, string> }[] =
      android.manifest.manifest['uses-permission'];

    const actualNames = permissions
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(actualNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('describes only foreground location on iOS, beside the keys that libraries require', () => {
    const actualKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(actualKeys.sort()).toEqual([
      // expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // App Store Connect refuses a binary that links expo-location without this key.
      'NSMotionUsageDescription',
    ]);
  });

  it('keeps the database out of Android cloud backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});
