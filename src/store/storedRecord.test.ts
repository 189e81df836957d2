import { z } from 'zod';
import { FakePhone } from '../../dev/fakes/FakePhone';
import { readRecord, writeRecord } from './storedRecord';

const schema = z.object({
  name: z.string().default(''),
  isAdded: z.boolean().default(true),
});
const MIGRATED_RECORD = {
  schema,
  migrations: [({ title }) => ({ name: title })],
};

function createPhone(data) {
  const phone = new FakePhone();
  phone.storage.values.record = JSON.stringify({ version: 1, data });
  return phone;
}

it('reads the default of a field that the stored record lacks', () => {
  expect(readRecord(createPhone({ name: 'A' }), 'record', { schema })).toEqual({
    name: 'A',
    isAdded: true,
  });
});

it('creates no backup for a field that the stored record lacks', () => {
  const phone = createPhone({ name: 'A' });
  readRecord(phone, 'record', { schema });
  expect(Object.keys(phone.storage.values)).toEqual(['record']);
});

it('migrates a record of an earlier version', () => {
  expect(
    readRecord(createPhone({ title: 'A' }), 'record', MIGRATED_RECORD).name,
  ).toBe('A');
});

it('does not migrate a record of the current version', () => {
  const phone = new FakePhone();
  writeRecord(phone, 'record', MIGRATED_RECORD, { name: 'A' });
  expect(readRecord(phone, 'record', MIGRATED_RECORD).name).toBe('A');
});
