import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Lists the modules of a bundle that `expo export` wrote, as paths from the repository root. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMapText) => sourceMapSchema.parse(JSON.parse(sourceMapText)).sources);
}

for (const platform of ['ios', 'android']) {
  const modulePaths = listBundledModules(platform);
  assert(
    modulePaths.includes('/apps/mobile/index.ts'),
    `The ${platform} source map does not list /apps/mobile/index.ts`,
  );
  const devPaths = modulePaths.filter((modulePath) =>
    /^\/(dev|apps\/mobile\/testing)\//.test(modulePath),
  );
  assert(devPaths.length === 0, `The ${platform} bundle contains ${devPaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
