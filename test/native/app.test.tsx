import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Jest loads React Native again for each test file, which takes seconds, so the suites share this one.
const suiteDirectory = join(__dirname, 'suites');
for (const fileName of readdirSync(suiteDirectory)) {
  require(join(suiteDirectory, fileName));
}
