/** Fails if an exported phone bundle holds development or test code. Argument: the export directory. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|tests|benchmarks)\//;

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

const [outputDirectory = 'dist'] = process.argv.slice(2);
for (const platform of PLATFORMS) {
  const sources = readBundleSources(outputDirectory, platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
