import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { closingLine, runSteps, selectSteps, type Step } from './schedule';

const passing = (name: string, after?: string[]): Step => ({ name, after, run: async () => ({ ok: true }) });

test('a name selects its group and what the group waits for', () => {
  const steps = [passing('build'), passing('types:a', ['build']), passing('types:b'), passing('typesetting')];
  expect(selectSteps(steps, ['types']).map(({ name }) => name)).toEqual(['build', 'types:a', 'types:b']);
});

test('no more steps run at once than there are lanes', async () => {
  let running = 0;
  let most = 0;
  const run = async () => {
    most = Math.max(most, ++running);
    await setImmediate();
    running--;
    return { ok: true };
  };
  const results = await runSteps(
    [...'abcde'].map((name) => ({ name, run })),
    2,
    () => {},
  );
  expect([most, results.length]).toEqual([2, 5]);
});

test('a step that throws fails those that wait for it, and no others', async () => {
  const build = { name: 'build', run: () => Promise.reject(new Error('broken')) };
  const results = await runSteps([passing('api', ['build']), build, passing('format')], 1, () => {});
  expect(results).toMatchObject([
    { name: 'build', ok: false, output: 'broken' },
    { name: 'api', ok: false },
    { name: 'format', ok: true },
  ]);
});

test('the closing line never reads as a pass when a step failed', () => {
  const crashed = { ok: false, tests: { passed: 3, failed: 0, skipped: 1 } };
  const failed = { ok: false, tests: { passed: 5, failed: 2, skipped: 0 } };
  expect(closingLine([{ ok: true }, { ok: false }, crashed, failed])).toBe('8 passed, 4 failed, 1 skipped');
});
