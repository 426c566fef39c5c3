import { execFileSync } from 'node:child_process';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  ({
    _internal: { modResults: nativeConfig },
  } = JSON.parse(output));
});

it('declares when-in-use location as the only iOS permission', () => {
  const usageKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
});

it('declares foreground location as the only Android permission with a prompt', () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

it('turns Android backup off', () => {
  const [{ $: attributes }] = nativeConfig.android.manifest.manifest.application;

  expect(attributes['android:allowBackup']).toBe('false');
});
