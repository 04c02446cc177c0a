import { availableParallelism } from 'node:os';
import { closingLine, isCalled, runSteps, selectSteps, type Result, type Step } from './checks/schedule';
import { STEPS } from './checks/steps';
import { Failure } from './lib/failure';
import { exitOnSignals } from './lib/processes';
import { secondsSince } from './lib/progress';

const LANES = Math.max(2, availableParallelism() - 1);

function printResult({ name, ok, seconds, tests, note }: Result): void {
  const counts = tests && `${tests.passed} of ${tests.passed + tests.failed + tests.skipped} tests`;
  const time = `${seconds.toFixed(1)} s`.padStart(8);
  console.log(`${ok ? 'ok  ' : 'FAIL'}  ${name.padEnd(14)}${time}  ${counts ?? note ?? ''}`.trimEnd());
}

const names = process.argv.slice(2);
const unknown = names.find((name) => !STEPS.some((step) => isCalled(step, name)));
if (unknown) {
  throw new Failure(
    `There is no step "${unknown}". The steps: ${STEPS.map((step) => step.name).join(', ')}.`,
  );
}

const selected = selectSteps(STEPS, names);
const leftOut = selected.filter((step) => step.needs && !step.needs.find());
const steps = selected.flatMap((step): Step[] => {
  if (!leftOut.includes(step)) return [step];
  if (process.env.CI !== 'true') return [];
  return [
    { name: step.name, run: async () => ({ ok: false, note: `${step.needs?.name} is not installed` }) },
  ];
});

exitOnSignals();
const start = performance.now();
console.log(`Running ${steps.length} steps, up to ${LANES} at once. Each reports when it ends.\n`);
const results = await runSteps(steps, LANES, printResult);

const failures = results.filter((result) => !result.ok);
for (const { name, output } of failures) {
  if (output) console.log(`\n──── ${name} ────\n${output.trim()}`);
}
console.log();
for (const { name, needs } of leftOut)
  console.log(`Left out: ${name}, because ${needs?.name} is not installed.`);
if (failures.length > 0) console.log(`Failed: ${failures.map(({ name }) => name).join(', ')}`);
console.log(`Finished in ${secondsSince(start)}`);
console.log(closingLine(results));
process.exitCode = failures.length > 0 ? 1 : 0;
