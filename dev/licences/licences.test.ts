import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import appManifest from '../../app/package.json';
import { collectLicences, LICENCES_PATH } from './collectLicences';

const committedBytes = readFileSync(LICENCES_PATH);
const committedLicences = JSON.parse(committedBytes.toString());

test('licences.json matches the installed packages', () => {
  expect(committedLicences, 'Run `npm run licences`').toEqual(
    collectLicences()
  );
});

test('licences.json lists direct and indirect dependencies, and no build tool or workspace', () => {
  const names = committedLicences.packages.map(({ name }) => name);

  expect(
    Object.keys(appManifest.dependencies).filter(
      (name) => !names.includes(name)
    )
  ).toEqual(['@komadome/core']);
  expect(names).toEqual(
    expect.arrayContaining(['@holiday-jp/holiday_jp', 'scheduler'])
  );
  expect(names).not.toContain('metro');
});

test('licences.json is smaller than 60 KB', () => {
  expect(committedBytes.length).toBeLessThan(60_000);
});
