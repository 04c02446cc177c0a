const REMINDER_MS = 15_000;

export function secondsSince(start: number): string {
  return `${((performance.now() - start) / 1000).toFixed(1)} s`;
}

/** Reports on standard error, which leaves standard output to the command that follows. */
export async function withProgress<Result>(label: string, work: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  console.error(`${label}…`);
  const reminder = setInterval(() => console.error(`  still working, ${secondsSince(start)}`), REMINDER_MS);
  try {
    const result = await work();
    console.error(`  done in ${secondsSince(start)}`);
    return result;
  } finally {
    clearInterval(reminder);
  }
}
