import { execFileSync } from 'node:child_process';

it("disables right-to-left layout in the app's Android manifest", () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });

  const [application] =
    JSON.parse(output)._internal.modResults.android.manifest.manifest.application;
  expect(application.$['android:supportsRtl']).toBe('false');
});
