import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * Loads every file in `areas/`. Each exports `payloadGenerators`, and optionally `listViolations(records)`,
 * `seedCompany(company, random)` and `serverJobs`, a map from a name to a function of a `RecordTransaction`.
 */
export function loadAreas() {
  const directory = path.join(__dirname, 'areas');
  return Promise.all(
    readdirSync(directory)
      .sort()
      .map((fileName) => import(path.join(directory, fileName))),
  );
}
