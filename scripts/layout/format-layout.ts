import type { TreeLayout } from '../../src/dataset/layout-types';

function formatValue(value: unknown): string {
  if (!Array.isArray(value)) {
    return JSON.stringify(value);
  }
  return `[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

/** Serializes `layout` as JSON with one record per line, for a small file and readable diffs. */
export function formatLayout(layout: TreeLayout): string {
  const fields = Object.entries(layout).map(([key, value]) => `"${key}":${formatValue(value)}`);
  return `{\n${fields.join(',\n')}\n}\n`;
}
