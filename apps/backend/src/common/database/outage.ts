// Network errors, PostgreSQL's connection, resource and shutdown classes, and Prisma's names for the same.
const OUTAGE_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|08\w{3}|53\w{3}|57P0\d|P100[128]|P1017|P202[48]|P2037)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** Whether the database is away or saturated, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  const { code, message } = Object(error) as { code?: string; message?: string };
  return OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message ?? '');
}
