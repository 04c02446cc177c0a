import { transformFile } from '@swc/core';
import { build, context, type BuildOptions, type Plugin } from 'esbuild';
import { BACKEND_DIR } from '../src/paths';

await import('./generate');

/** esbuild cannot emit the decorator metadata that Nest injects by, so swc compiles each file first. */
const decoratorMetadata: Plugin = {
  name: 'decorator-metadata',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const { code } = await transformFile(path, {
        sourceMaps: 'inline',
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
        },
      });
      return { contents: code };
    });
    // The shared package is TypeScript source and goes into the bundle; all others stay installed packages.
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@loyalty/') ? undefined : { external: true },
    );
  },
};

const options: BuildOptions = {
  absWorkingDir: BACKEND_DIR,
  entryPoints: ['./src/main.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  plugins: [decoratorMetadata],
};

if (process.argv.includes('--watch')) await (await context(options)).watch();
else await build(options);
