/** Returns the paths that lie in one of the project's own `dev` directories. */
export function findDevPaths(paths: string[]): string[] {
  return paths.filter((path) => !path.includes('node_modules/') && /(^|\/)dev(\/|$)/.test(path));
}
