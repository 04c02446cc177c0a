import { expect, test } from 'vitest';
import backend from '../apps/backend/package.json';
import root from '../package.json';

test("the package's dependencies are the server's (copy any difference into the root package.json)", () => {
  const unbundled = Object.entries(backend.dependencies).filter(
    ([, version]) => !version.startsWith('workspace:'),
  );
  expect(root.dependencies).toEqual(Object.fromEntries(unbundled));
});

test('npm can read every version in the root package.json', () => {
  const versions = Object.values({ ...root.dependencies, ...root.devDependencies });
  expect(versions.filter((version) => /^(workspace|link|catalog):/.test(version))).toEqual([]);
});
