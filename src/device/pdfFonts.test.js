import { html, renderPdfDocument } from '../utils/pdfDocument';
import { embedTypeface } from './pdfFonts';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'Rk9OVA==' })),
}));

test('a document carries each weight of the typeface', async () => {
  const document = await embedTypeface(renderPdfDocument({ title: 'Receipt', body: html`` }));

  const weights = [...document.matchAll(/font-weight: (\d+); src: url\(data:.*?Rk9OVA==\)/g)];
  expect(weights.map(([, weight]) => weight)).toEqual(['500', '700', '800']);
});
