// Documents for `device.sharing.sharePdf`, which embeds the typeface. They print offline.
import { LOGO_DROP_PATH, LOGO_LETTER_PATH } from '../constants/logo';
import { palettes, TYPEFACE } from '../constants/theme';
import { i18n } from '../locales/i18n';

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const colors = palettes.light;

const BASE_STYLES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 500 15px/1.5 '${TYPEFACE}', sans-serif; }
  header { display: flex; justify-content: space-between; align-items: center; padding: 32px 48px;
    background: ${colors.primary}; border-radius: 0 0 24px 24px; font-size: 18px; }
  header strong { display: flex; align-items: center; gap: 6px; font-size: 28px; font-weight: 800; }
  header svg { width: 44px; stroke-width: 8; stroke-linecap: round; stroke-linejoin: round; }
  main { padding: 32px 48px; overflow-wrap: anywhere; }
  .secondary { color: ${colors.textSecondary}; }
`;

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return String(value ?? '').replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

const LOGO = html`<svg viewBox="0 0 100 100">
  <path d="${LOGO_DROP_PATH}" fill="${colors.onPrimary}" />
  <path d="${LOGO_LETTER_PATH}" fill="none" stroke="${colors.primary}" />
</svg>`;

/** Returns the HTML of a branded A4 document. `body` comes from `html`; `styles` is trusted CSS. */
export function renderPdfDocument({ title, body, styles = '' }) {
  const styleElement = new Markup(`<style>${BASE_STYLES}${styles}</style>`);

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <header><strong>${LOGO}${i18n.t('appName')}</strong><span>${title}</span></header>
        <main>${body}</main>
      </body>
    </html>`.text;
}
