import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { testFolders } from '../../testing/folders';
import { openDatabase } from '../database';

const folders = testFolders();
afterAll(folders.removeAll);

const FIRST = `CREATE TABLE things (name); INSERT INTO things VALUES ('kept')`;
const SECOND = 'ALTER TABLE things ADD COLUMN size DEFAULT 1';

function readThings(dataDir, ...migrations) {
  const db = openDatabase(dataDir, { fileName: 'test.db', migrations });
  const things = db.prepare('SELECT * FROM things').all();
  db.close();
  return things;
}

test('an older file is upgraded, and a newer one refused', () => {
  const dataDir = folders.folder();
  readThings(dataDir, FIRST);
  expect(readThings(dataDir, FIRST, SECOND)).toEqual([{ name: 'kept', size: 1 }]);
  expect(() => readThings(dataDir, FIRST)).toThrow('a newer release wrote it');
});

test('a failed upgrade leaves the file as it was', () => {
  const dataDir = folders.folder();
  readThings(dataDir, FIRST);
  expect(() => readThings(dataDir, FIRST, SECOND, 'nonsense')).toThrow('syntax error');
  expect(readThings(dataDir, FIRST)).toEqual([{ name: 'kept' }]);
});

test('a damaged file is named', () => {
  const dataDir = folders.folder();
  writeFileSync(join(dataDir, 'test.db'), 'not a database, but long enough to be read as one');
  expect(() => readThings(dataDir, FIRST)).toThrow(/test\.db: file is not a database/);
});
