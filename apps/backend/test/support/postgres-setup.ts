import type { TestProject } from 'vitest/node';
import { startPostgres } from '../../../../scripts/lib/postgres';

export default async function setup(project: TestProject) {
  const postgres = await startPostgres({ durable: false });
  project.provide('postgresUrl', postgres.url);
  return () => postgres.stop();
}
