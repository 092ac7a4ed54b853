import { html, renderPdfDocument } from './pdfDocument';

test('a value stays text', () => {
  const body = html`<p>${`<b>"Farai" & O'Mari</b>`}</p>`;

  expect(renderPdfDocument({ title: 'Receipt', body })).toContain(
    '<p>&lt;b&gt;&quot;Farai&quot; &amp; O&#39;Mari&lt;/b&gt;</p>',
  );
});

test('nested templates stay markup', () => {
  const body = html`${[1, 2].map((number) => html`<i>${number}</i>`)}`;

  expect(renderPdfDocument({ title: 'Receipt', body })).toContain('<i>1</i><i>2</i>');
});
