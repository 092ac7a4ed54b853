// Fills the page's empty form, as the gateway's widget does, and posts it to the gateway.
const scriptUrl = new URL(document.currentScript.src);

function renderField(name, label, value) {
  return `
    <div class="wpwl-group wpwl-group-${name}">
      <label class="wpwl-label" for="${name}">${label}</label>
      <div class="wpwl-wrapper">
        <input class="wpwl-control" id="${name}" name="${name}" value="${value}" required>
      </div>
    </div>`;
}

document.addEventListener('DOMContentLoaded', () => {
  const { labels } = window.wpwlOptions;
  const form = document.querySelector('form.paymentWidgets');
  form.className = 'wpwl-form';
  form.innerHTML = `
    ${renderField('cardNumber', labels.cardNumber, 'CARD_NUMBER')}
    ${renderField('expiry', labels.expiryDate, '12 / 35')}
    ${renderField('cardHolder', labels.cardHolder, 'T Moyo')}
    ${renderField('cvv', labels.cvv, '123')}
    <input type="hidden" name="shopperResultUrl">
    <div class="wpwl-group wpwl-group-submit">
      <button class="wpwl-button wpwl-button-pay">${labels.submit}</button>
    </div>`;
  form.insertAdjacentHTML(
    'afterend',
    '<p class="note" lang="en">Test gateway: only 4000 0000 0000 0002 is declined.</p>',
  );
  form.shopperResultUrl.value = form.action;
  form.method = 'post';
  form.action = new URL(`checkouts/${scriptUrl.searchParams.get('checkoutId')}/payment`, scriptUrl);
});
