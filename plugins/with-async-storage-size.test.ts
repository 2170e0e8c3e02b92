import { execFileSync } from 'node:child_process';

it("raises AsyncStorage's size limit in the app's Gradle properties", () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });

  expect(JSON.parse(output)._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
