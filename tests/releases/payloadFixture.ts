import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { differenceWith, isEqual } from 'es-toolkit';

import { createTestCompany } from '@/tests/support/testCompany';

// Each line is one operation of a release, with the `writes` that it needs on top of the test company.

function getFixturePath(version) {
  return path.join(__dirname, 'payloads', `${version}.jsonl`);
}

export async function writePayloadFixture(version) {
  const rowsDirectory = path.join(__dirname, '../permissions/rows');
  const lines = [];
  for (const fileName of readdirSync(rowsDirectory)) {
    const { default: _default, ...rows } = await import(path.join(rowsDirectory, fileName));
    for (const [op, { createPayload, ownerRoles }] of Object.entries(rows)) {
      const company = createTestCompany();
      const baseWrites = company.listWrites();
      const payload = createPayload(company, ownerRoles[0]);
      const writes = differenceWith(company.listWrites(), baseWrites, isEqual);
      lines.push(`${JSON.stringify({ op, userId: ownerRoles[0], payload, writes })}\n`);
    }
  }
  writeFileSync(getFixturePath(version), lines.join(''));
}

export function readPayloadFixture(version) {
  return readFileSync(getFixturePath(version), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
