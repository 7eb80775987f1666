import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Fails if a bundle from `npm run export` contains a source file from dev/ or test/.
const DEVELOPMENT_SOURCE = /apps\/mobile\/(dev|test|e2e)\//;

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] })
          .sources,
    );
  if (!sources.some((source) => source.includes('apps/mobile/src/')))
    throw new Error(`${directory} has no source map of the app`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} sources, none from dev/.`);
}
