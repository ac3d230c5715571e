import { createTemporaryDatabase } from '../../../../dev/postgres.js';
import { migrateDatabase } from '../../lib/database.js';

/** Creates the one database that the tests share. Each test makes its own users and purchases. */
export default async function setUpDatabase(project) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase().catch((error) => {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  });
  await migrateDatabase(databaseUrl);
  project.provide('databaseUrl', databaseUrl);
  return dropDatabase;
}
