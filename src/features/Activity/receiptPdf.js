import { palettes } from '../../constants/theme';
import { html, renderPdfDocument } from '../../utils/pdfDocument';
import { describeReceipt } from './entryText';

const STYLES = `
  h1 { margin: 0; font-size: 48px; }
  h2 { margin: 0; font-size: 20px; }
  table { width: 100%; margin: 24px 0; border-collapse: collapse; }
  td { padding: 12px 0; border-top: 1px dashed ${palettes.light.border}; }
  td:last-child { text-align: right; font-weight: bold; }
  .total td:last-child { font-size: 22px; }
`;

function renderRow({ label, value, isTotal }) {
  return html`<tr class="${isTotal ? 'total' : ''}">
    <td class="secondary">${label}</td>
    <td>${value}</td>
  </tr>`;
}

/** The argument of `device.sharing.sharePdf`. `t` is that of the `activity` namespace. */
export function buildReceiptPdf(entry, t) {
  const { title, quantity, status, explanation, rows } = describeReceipt(entry, t);
  const statusRows = status ? [{ label: t('receipt.rows.status'), value: status }] : [];
  const body = html`<h1>${quantity}</h1>
    <h2>${title}</h2>
    <table>
      ${[...statusRows, ...rows].map(renderRow)}
    </table>
    <p class="secondary">${explanation}</p>`;

  return {
    html: renderPdfDocument({ title: t('receipt.title'), body, styles: STYLES }),
    fileName: `zadza-receipt-${entry.reference}.pdf`,
  };
}
