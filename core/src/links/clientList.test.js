import { expect, test } from 'vitest';
import { searchClients, sortClients } from './clientList.js';

const CLIENTS = [
  { displayName: 'Zoe', label: 'Tuesday group', lastRecordAt: '2027-01-05T10:00:00.000Z' },
  { displayName: 'Đặng Thảo', label: null, lastRecordAt: null },
  { displayName: '佐藤 ハルト', label: null, lastRecordAt: '2027-01-07T10:00:00.000Z' },
  { displayName: 'amy', label: null, lastRecordAt: null },
];
const listNames = (clients) => clients.map((client) => client.displayName);

test.each([
  ['name', ['amy', 'Đặng Thảo', 'Zoe', '佐藤 ハルト']],
  ['lastRecord', ['佐藤 ハルト', 'Zoe', 'amy', 'Đặng Thảo']],
])('clients sort by %s', (sortOrder, expectedNames) => {
  expect(listNames(sortClients(CLIENTS, { sortOrder, language: 'en' }))).toEqual(expectedNames);
});

test.each([
  ['thao dang', ['Đặng Thảo']],
  ['佐藤はると', ['佐藤 ハルト']],
  ['ＺＯＥ tuesday', ['Zoe']],
  ['null', []],
  [' ', listNames(CLIENTS)],
])('the query %j finds %j', (query, expectedNames) => {
  expect(listNames(searchClients(CLIENTS, query))).toEqual(expectedNames);
});
