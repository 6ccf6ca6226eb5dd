import { readFileSync } from 'node:fs';
import { GENERATED_FILES } from '../../scripts/generate/generatedFiles';

test.each(Object.entries(GENERATED_FILES))('%s matches its source', (path, formatContent) => {
  expect(readFileSync(path, 'utf8')).toBe(formatContent());
});
