import { buildBatchDetail, buildRecipient } from '../../../dev/api/fleetsHandlers';
import { buildRepeatDraft, buildRows, EMPTY_DRAFT, findBlockerKey } from './batchDraft';

const farai = buildRecipient();
const nomsa = buildRecipient({ name: 'Nomsa Dube' });

test.each([
  ['20', 400, undefined],
  ['12,5', 400, undefined],
  ['19.5', 400, undefined],
  ['19.8', 400, undefined],
  ['20.1', 400, 'litresStep.exceedsBalance'],
  ['0.9', 400, 'litresStep.incomplete'],
  ['1,000', 40000, 'litresStep.incomplete'],
  ['', 400, 'litresStep.incomplete'],
])('two rows of "%s" from %i decilitres give %s', (equalText, availableDecilitres, expectedKey) => {
  const rows = buildRows({ ...EMPTY_DRAFT, equalText }, [farai, nomsa]);

  expect(findBlockerKey(rows, availableDecilitres)).toBe(expectedKey);
});

test('an individual amount starts as the equal amount', () => {
  const draft = { isEqual: false, equalText: '20', litresTexts: { [nomsa.id]: '5' } };

  expect(buildRows(draft, [farai, nomsa]).map((row) => row.decilitres)).toEqual([200, 50]);
});

test('a repeated batch leaves out a removed recipient', () => {
  const rows = [
    { recipient: farai, litres: '20.0' },
    { recipient: { ...nomsa, isRemoved: true }, litres: '5.0' },
  ];

  expect(buildRepeatDraft(buildBatchDetail({ rows }))).toMatchObject({
    recipientIds: [farai.id],
    isEqual: true,
    equalText: '20',
  });
});
