// Metro cannot load the package's default entry, and its single-file build ships no types.
declare module 'pdf-lib/dist/pdf-lib.esm.js' {
  export * from 'pdf-lib';
}
