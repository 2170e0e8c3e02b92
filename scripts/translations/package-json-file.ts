import { readFileSync } from 'node:fs';

/** Parses a JSON file of an installed package, such as `kjv/json/verses-1769.json`. */
export function readPackageJsonFile<Content>(specifier: string): Content {
  return JSON.parse(readFileSync(require.resolve(specifier), 'utf8')) as Content;
}
