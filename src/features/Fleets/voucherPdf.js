import { create as createQrCode } from 'qrcode';

import { palettes } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { html, renderPdfDocument } from '../../utils/pdfDocument';

const QR_MARGIN = 4;

const colors = palettes.light;

const STYLES = `
  section { padding: 20px; border: 2px dashed ${colors.textSecondary}; border-radius: 24px;
    text-align: center; }
  h1 { margin: 0; font-size: 32px; }
  p { margin: 4px 0; font-size: 14px; }
  svg { width: 230px; max-width: 100%; }
  .notice { margin: 12px 0 0; padding: 12px 16px; border-radius: 16px; font-weight: 700;
    color: ${colors.warning}; background: ${colors.warningSurface}; }
  li { margin: 4px 0; font-size: 14px; }
`;

function renderQrCode(text) {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'M' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const width = size + 2 * QR_MARGIN;

  return html`<svg viewBox="-${QR_MARGIN} -${QR_MARGIN} ${width} ${width}">
    <path d="${path}" fill="${colors.qrForeground}" shape-rendering="crispEdges" />
  </svg>`;
}

/** The argument of `sharing.sharePdf` for a driver `pass`. It has no short code: each fill replaces that. */
export function buildVoucherPdf({ pass, driver }, t) {
  const fuel = t('fuel', {
    litres: formatVolume(pass.remainingLitres),
    grade: t(`grades.${pass.grade}`),
  });
  const body = html`<section>
      <h1>${fuel}</h1>
      <p><strong>${driver.name}</strong></p>
      <p>${driver.plate && t('voucher.plate', { plate: driver.plate })}</p>
      ${renderQrCode(pass.offlineToken)}
      <p class="secondary">${t('passCard.expires', { date: formatDate(pass.expiresAt) })}</p>
      <p class="notice">${t('voucher.connectedOnly')}</p>
    </section>
    <ol>
      <li>${t('voucher.show')}</li>
      <li>${t('voucher.reuse')}</li>
      <li>${t('voucher.keepPrivate')}</li>
    </ol>`;

  return {
    html: renderPdfDocument({ title: t('voucher.title'), body, styles: STYLES }),
    fileName: `zadza-voucher-${pass.id.slice(0, 8)}.pdf`,
  };
}
