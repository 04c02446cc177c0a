/** Phones decode with the system's own scanner, so there is nothing to load. */
export function prepareQrDecoder(): Promise<unknown> {
  return Promise.resolve();
}
