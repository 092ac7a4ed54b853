import { buildRecipient } from '../../../dev/api/fleetsHandlers';
import { parseRecipientForm, pickEditedFields, toFormValues } from './recipientForm';

const parseWith = (changes) =>
  parseRecipientForm({ ...toFormValues(buildRecipient(), 'en'), ...changes });

test('a typed limit is sent in litres, and an empty one as none', () => {
  expect(parseWith({ fillLimitLitres: '12,5' }).body).toMatchObject({
    fillLimitLitres: '12.5',
    dailyLimitLitres: null,
  });
});

test('a limit under 1 L is an error of its field', () => {
  expect(Object.keys(parseWith({ dailyLimitLitres: '0.5' }).errorKeys)).toEqual([
    'dailyLimitLitres',
  ]);
});

test('someone who is no longer a driver keeps no hidden limit', () => {
  const { body } = parseWith({ isDriver: false, fillLimitLitres: '20', requiresOdometer: true });

  expect(body).toMatchObject({ plate: '', fillLimitLitres: null, requiresOdometer: false });
});

test('an edit that ends driving also clears the untouched limits', () => {
  const initialValues = toFormValues(buildRecipient({ fillLimitLitres: '20.0' }), 'en');
  const values = { ...initialValues, isDriver: false };

  const fields = pickEditedFields(parseRecipientForm(values).body, values, initialValues);

  expect(fields).toMatchObject({ isDriver: false, plate: '', fillLimitLitres: null });
});
