export interface Outcome {
  ok: boolean;
  /** Shown when the step fails. */
  output?: string;
  /** Shown beside the step's name. */
  note?: string;
  tests?: { passed: number; failed: number; skipped: number };
}

export interface Step {
  name: string;
  /** Steps that must pass first. */
  after?: string[];
  /** A program that the step cannot run without. */
  needs?: { name: string; find(): string | null };
  run(): Promise<Outcome>;
}

export interface Result extends Outcome {
  name: string;
  seconds: number;
}

/** The steps called `names` (or `name:…`), with the steps that they wait for. No names means all. */
export function selectSteps(steps: Step[], names: string[]): Step[] {
  if (names.length === 0) return steps;
  const chosen = steps.filter((step) => names.some((name) => isCalled(step, name)));
  return steps.filter((step) => chosen.some((one) => one === step || one.after?.includes(step.name)));
}

export function isCalled(step: Step, name: string): boolean {
  return step.name === name || step.name.startsWith(`${name}:`);
}

async function attempt(step: Step, finished: Map<string, Result>): Promise<Outcome> {
  const broken = step.after?.find((name) => !finished.get(name)?.ok);
  if (broken) return { ok: false, note: `not run, because ${broken} failed` };
  try {
    return await step.run();
  } catch (error) {
    return { ok: false, output: error instanceof Error ? error.message : String(error) };
  }
}

/** Runs up to `lanes` steps at once, always starting the first in the list that is free to run. */
export async function runSteps(
  steps: Step[],
  lanes: number,
  onResult: (result: Result) => void,
): Promise<Result[]> {
  const waiting = new Set(steps);
  const running = new Set<Promise<void>>();
  const finished = new Map<string, Result>();

  while (finished.size < steps.length) {
    const ready = [...waiting].filter((step) => (step.after ?? []).every((name) => finished.has(name)));
    for (const step of ready.slice(0, lanes - running.size)) {
      waiting.delete(step);
      const start = performance.now();
      const run: Promise<void> = attempt(step, finished).then((outcome) => {
        const result = { ...outcome, name: step.name, seconds: (performance.now() - start) / 1000 };
        running.delete(run);
        finished.set(step.name, result);
        onResult(result);
      });
      running.add(run);
    }
    if (running.size === 0)
      throw new Error('The remaining steps wait for each other or for an unknown step.');
    await Promise.race(running);
  }
  return [...finished.values()];
}

/** The runners' own counts. A step that fails with no failed test to show for it counts as one failure. */
export function closingLine(results: Outcome[]): string {
  const sum = (count: (result: Outcome) => number): number => results.reduce((n, one) => n + count(one), 0);
  const passed = sum(({ tests }) => tests?.passed ?? 0);
  const failed = sum(({ ok, tests }) => Math.max(tests?.failed ?? 0, ok ? 0 : 1));
  const skipped = sum(({ tests }) => tests?.skipped ?? 0);
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}
