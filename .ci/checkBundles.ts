import { deepStrictEqual, ok } from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function listBundledSources(platform: string): string[] {
  const directory = join('dist/bundles/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  const sources = listBundledSources(platform);
  // Confirms that source paths have the form that the next assertion relies on.
  ok(sources.includes('/client/App.tsx'), `The ${platform} source map lacks /client/App.tsx.`);
  deepStrictEqual(
    sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
