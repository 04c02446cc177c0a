// Stay on 1.4: 1.6 crashes Node 20 on loading.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file, unless another holds it. */
  export function tryLock(fd: number): boolean;
}
