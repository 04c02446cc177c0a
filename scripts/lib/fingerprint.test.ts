import { mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fingerprint } from './fingerprint';

test('a fingerprint follows names and contents, and ignores times and tests', () => {
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-fingerprint-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'a.ts');
  writeFileSync(file, 'one');
  const first = fingerprint([folder]);

  utimesSync(file, 0, 0);
  writeFileSync(join(folder, 'a.test.ts'), 'a test');
  expect(fingerprint([folder])).toBe(first);

  writeFileSync(file, 'two');
  const edited = fingerprint([folder]);
  renameSync(file, join(folder, 'b.ts'));
  expect(new Set([first, edited, fingerprint([folder])]).size).toBe(3);
});
