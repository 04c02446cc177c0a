import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

/** Names that never reach a build: tests, tools' own folders and build products. */
const NOT_SOURCE =
  /^(\.|node_modules$|dist$|generated$|vendor$|__tests__$|__mocks__$)|\.test\.tsx?$|\.tsbuildinfo$/;

function sourceFiles(path: string, except: readonly string[]): string[] {
  if (except.includes(path) || !existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name), except));
}

/** A hash of the names and contents of the source files under `paths`. Times and the checkout's place play no part. */
export function fingerprint(paths: readonly string[], except: readonly string[] = []): string {
  const hash = createHash('sha256');
  for (const path of paths) {
    for (const file of sourceFiles(path, except)) {
      const content = readFileSync(file);
      hash.update(`${relative(path, file)}\0${content.length}\0`).update(content);
    }
  }
  return hash.digest('hex').slice(0, 20);
}
