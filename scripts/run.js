// Runs a TypeScript file that imports app code: node scripts/run.js <file> [arguments].
// Bundling resolves the "@/" paths and inlines the .sql migrations, as Metro does for the app.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { buildSync } = require('esbuild');

const [entryPath, ...scriptArguments] = process.argv.slice(2);
const outputPath = path.join('dist', 'scripts', `${path.parse(entryPath).name}.mjs`);

buildSync({
  entryPoints: [entryPath],
  outfile: outputPath,
  bundle: true,
  platform: 'node',
  format: 'esm',
  loader: { '.sql': 'text' },
  external: ['@playwright/test', '@resvg/resvg-js', 'sql.js'],
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
});

const { status } = spawnSync(process.execPath, ['--expose-gc', outputPath, ...scriptArguments], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
