import { findBundleErrors } from '@/dev/scripts/find-bundle-errors';

const PROJECT_ROOT = '/home/dev/paraf';

it("accepts a bundle with a route and a package's own dev directory", () => {
  const sources = ['/app/_layout.tsx', '/node_modules/library/dev/index.js'];

  expect(findBundleErrors(sources, PROJECT_ROOT)).toEqual([]);
});

it.each(['/dev/test-logins.ts', `${PROJECT_ROOT}/dev/test-logins.ts`])('reports %s', (source) => {
  expect(findBundleErrors(['/app/_layout.tsx', source], PROJECT_ROOT)).toEqual([
    'contains the development module dev/test-logins.ts',
  ]);
});

it('reports a bundle with no route', () => {
  const sources = ['/index.ts', '/app?ctx=1a2b', '/node_modules/firebase/app/index.js'];

  expect(findBundleErrors(sources, PROJECT_ROOT)).toEqual(['contains no route from app/']);
});
