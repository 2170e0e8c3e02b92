// Writes build/translations/<id>.txt, the input of the server's `import-translation` command.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readTranslation, TRANSLATION_IDS } from './translations';
import { formatVerseLine } from './verse';

const outputDirectory = path.resolve(__dirname, '../../build/translations');
mkdirSync(outputDirectory, { recursive: true });

for (const translationId of TRANSLATION_IDS) {
  const lines = readTranslation(translationId).map(formatVerseLine);
  const outputPath = path.join(outputDirectory, `${translationId}.txt`);
  writeFileSync(outputPath, `${lines.join('\n')}\n`);
  console.log(`${path.relative(process.cwd(), outputPath)}: ${lines.length} verses`);
}
