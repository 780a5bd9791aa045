import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DATA_DIRECTORY } from '@wakaba/data';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/import-wiktionary.ts'],
  outdir: join(OUTPUT_DIRECTORY, 'bin'),
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  // The bundled CommonJS packages load Node's built-in modules with require().
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
});

// DATA_DIRECTORY is the parent of its module's directory, which is dist/ inside the bundles.
for (const name of ['dictionary', 'spellings.tsv', 'textbooks']) {
  await cp(join(DATA_DIRECTORY, name), join(OUTPUT_DIRECTORY, name), { recursive: true });
}
