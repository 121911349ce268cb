import { writeFileSync } from 'node:fs';
import { collectLicences, LICENCES_PATH } from './collectLicences';

writeFileSync(LICENCES_PATH, `${JSON.stringify(collectLicences())}\n`);
