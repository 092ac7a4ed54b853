import { scrubCrashReport } from './crashReports';

function scrubMessage(value) {
  return scrubCrashReport({ exception: { values: [{ value }] } }).exception.values[0].value;
}

test.each([
  ['an international number', '+263771000001'],
  ['a formatted number', '077 100 0001'],
  ['a one-time code', '482913'],
  ['a short code', '7K4M9Q2XHT'],
  ['a grouped short code', '7K4M9 Q2XHT'],
  ['a claim token', '7K4M9Q2XHT7K4M9Q2XHT00'],
  ['an offline token', 'A1 $%*+-./:'.repeat(16)],
  ['a session token', 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2ln-_'],
])('%s is removed from an error message', (_name, text) => {
  expect(scrubMessage(`cannot read '${text}'`)).toBe("cannot read '[removed]'");
});

test('an ordinary error message is unchanged', () => {
  const message = "Cannot read property 'grade' of undefined";

  expect(scrubMessage(message)).toBe(message);
});

test("free-form sections and the phone's name are dropped", () => {
  const event = {
    release: '1.0.0',
    user: { id: 'installation' },
    request: { url: 'zadza://claim/token' },
    breadcrumbs: [{ message: 'Tariro' }],
    extra: { phone: '+263771000001' },
    contexts: { device: { name: "Tariro's phone", model: 'Pixel 8' } },
  };

  expect(scrubCrashReport(event)).toEqual({
    release: '1.0.0',
    contexts: { device: { model: 'Pixel 8' } },
  });
});
