import { requireChromiumPath } from './environment';
import { createTemporaryDatabase } from './server/createTemporaryDatabase';

try {
  requireChromiumPath();
  const database = await createTemporaryDatabase();
  await database.drop();
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exitCode = 1;
}
