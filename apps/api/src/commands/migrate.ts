import { databaseConfigSchema, readConfig } from '../config';
import { migrateDatabase } from '../db/migrate';

await migrateDatabase(readConfig(databaseConfigSchema, process.env).DATABASE_URL);
console.log('The database is up to date.');
