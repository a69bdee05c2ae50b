/** Returns the paths, relative to the repository, that must not be in a production bundle. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter((sourcePath) => !sourcePath.includes('node_modules/'))
    .filter((sourcePath) => /^(dev|test|bench)\/|\.test\.tsx?$/.test(sourcePath));
}
