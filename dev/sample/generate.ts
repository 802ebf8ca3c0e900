import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { simulateSeason } from './simulate';

writeFileSync(join(__dirname, 'season.json'), `${JSON.stringify(simulateSeason())}\n`);
console.log('Wrote dev/sample/season.json.');
