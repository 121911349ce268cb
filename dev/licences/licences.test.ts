import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import appManifest from '../../app/package.json';
import committedLicences from '../../app/src/components/settings/utils/licences.json';
import { collectLicences, LICENCES_PATH } from './collectLicences';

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
  expect(statSync(LICENCES_PATH).size).toBeLessThan(60_000);
});
