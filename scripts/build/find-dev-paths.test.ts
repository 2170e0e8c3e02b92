import { findDevPaths } from './find-dev-paths';

test.each([
  '/dev/fake-billing-service.ts',
  'dev/index.ts',
  'biblefamilytree/server/dev/fakestore',
  'biblefamilytree/server/dev',
])('reports %s', (path) => {
  expect(findDevPaths([path])).toEqual([path]);
});

test.each(['/src/services/create-device-services.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (path) => {
    expect(findDevPaths([path])).toEqual([]);
  },
);
