/** `sources` are a source map's module paths: absolute, or relative to `projectRoot` after a slash. */
export function findBundleErrors(sources: string[], projectRoot: string): string[] {
  const modulePaths = sources.map((source) =>
    source.replace(`${projectRoot}/`, '').replace(/^\//, ''),
  );

  const errors = modulePaths
    .filter((modulePath) => modulePath.startsWith('dev/'))
    .map((modulePath) => `contains the development module ${modulePath}`);

  if (!modulePaths.some((modulePath) => modulePath.startsWith('app/'))) {
    errors.push('contains no route from app/');
  }

  return errors;
}
