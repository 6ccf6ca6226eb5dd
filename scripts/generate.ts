import { writeFileSync } from 'node:fs';
import { GENERATED_FILES } from './generate/generatedFiles';

for (const [path, formatContent] of Object.entries(GENERATED_FILES)) {
  writeFileSync(path, formatContent());
}
