import fc from 'fast-check';
import Papa from 'papaparse';
import { createSampleHistory } from '../../../dev/sampleHistory';
import { seedRecords } from '../../../dev/storedRecords';
import buildPuttCsv from '../../../src/services/records/puttCsv';
import { buildPutt, buildSession } from '../../../test/builders';
import createTestRecords from '../../../test/createTestRecords';

async function exportRows(history) {
  const context = createTestRecords();
  await seedRecords(context, history);
  return Papa.parse(await buildPuttCsv(context.records), { header: true, delimiter: ',' }).data;
}

async function exportRow({ note = '', ...puttFields }) {
  const session = buildSession({ note });
  const putt = buildPutt({ sessionId: session.id, ...puttFields });
  return (await exportRows({ sessions: [session], putts: [putt] }))[0];
}

it('exports every putt, oldest first', async () => {
  const history = createSampleHistory({ sessionCount: 25, puttsPerSession: 2 });

  expect((await exportRows(history)).map(row => row.createdAt)).toEqual(
    history.putts.map(putt => putt.createdAt).sort(),
  );
});

it('keeps a negative number numeric', async () => {
  expect(await exportRow({ startAngleDeg: -1.5 })).toMatchObject({ startAngleDeg: '-1.5' });
});

it.each(['=1+1', '+1', '-3 today', '@home', '=1+1\nsecond line'])(
  'escapes the note %j',
  async note => {
    expect((await exportRow({ note })).sessionNote).toBe(`'${note}`);
  },
);

it('keeps any other note unchanged', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'a",;\r\n 퍼⛳') }), async text => {
      expect((await exportRow({ note: `Note${text}` })).sessionNote).toBe(`Note${text}`);
    }),
    { seed: 1, numRuns: 30 },
  ));
