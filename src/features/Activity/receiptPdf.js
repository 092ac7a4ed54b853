import { palettes } from '../../constants/theme';
import { html, renderPdfDocument } from '../../utils/pdfDocument';
import { formatPhone } from '../../utils/phone';
import { describeReceipt } from './receiptText';

const colors = palettes.light;

const STYLES = `
  .parties { display: flex; gap: 32px; margin-bottom: 24px; font-size: 13px; }
  .parties div { flex: 1; white-space: pre-line; }
  h1 { margin: 0; font-size: 44px; line-height: 1.2; font-weight: 800; }
  h2 { margin: 0; font-size: 20px; }
  table { width: 100%; margin: 16px 0; border-collapse: collapse; }
  td { padding: 7px 0; border-top: 1px dashed ${colors.border}; }
  td:last-child { text-align: right; font-weight: bold; }
  .total td:last-child { font-size: 22px; }
  .saving { padding: 12px 16px; border-radius: 16px; background: ${colors.background}; }
  .notice { font-size: 12px; }
`;

function renderRow({ label, value, isTotal }) {
  return html`<tr class="${isTotal ? 'total' : ''}">
    <td class="secondary">${label}</td>
    <td>${value}</td>
  </tr>`;
}

function renderParty(role, { name, address, taxNumber }, t) {
  const lines = [address, taxNumber && t('receipt.taxNumber', { taxNumber })].filter(Boolean);
  const heading = html`<span class="secondary">${t(`receipt.${role}`)}</span>`;
  return html`<div>${heading}<br /><strong>${name}</strong><br />${lines.join('\n')}</div>`;
}

function toCustomer({ companyName, companyAddress, taxNumber, displayName, phone }) {
  const name = companyName || displayName || formatPhone(phone);
  return { name, address: companyAddress, taxNumber };
}

/** The argument of `device.sharing.sharePdf`. `t` is that of the `activity` namespace. */
export function buildReceiptPdf(entry, { seller, user }, t) {
  const { title, quantity, status, explanation, saving, rows } = describeReceipt(entry, t);
  const statusRows = status ? [{ label: t('receipt.rows.status'), value: status }] : [];
  const body = html`<section class="parties">
      ${renderParty('seller', seller, t)} ${renderParty('customer', toCustomer(user), t)}
    </section>
    <h1>${quantity}</h1>
    <h2>${title}</h2>
    <table>
      ${[...statusRows, ...rows].map(renderRow)}
    </table>
    ${saving && html`<p class="saving"><strong>${saving.title}</strong><br />${saving.message}</p>`}
    <p class="secondary">${explanation}</p>
    <p class="secondary notice">${t('receipt.notTaxInvoice')}</p>`;

  return {
    html: renderPdfDocument({ title: t('receipt.title'), body, styles: STYLES }),
    fileName: `zadza-receipt-${entry.reference}.pdf`,
  };
}
