import { writeFileSync } from 'node:fs';

import { buildLayout } from './build-layout';
import { formatLayout } from './format-layout';
import { LAYOUT_PATH, readDataset, readGrid } from './layout-files';

const layout = buildLayout(readGrid(), readDataset());
writeFileSync(LAYOUT_PATH, formatLayout(layout));
console.log(
  `Wrote ${LAYOUT_PATH}: ${layout.width} x ${layout.height} pt, ${layout.nodes.length} nodes, ` +
    `${layout.edges.length} edges, ${layout.segments.length} segments`,
);
