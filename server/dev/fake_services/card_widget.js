// Fills the page's empty form, as the gateway's widget does, and posts it to the gateway.
const scriptUrl = new URL(document.currentScript.src);

document.addEventListener('DOMContentLoaded', () => {
  const form = document.querySelector('form.paymentWidgets');
  form.className = 'wpwl-form';
  form.innerHTML = `
    <label class="wpwl-label" for="card-number">Card number</label>
    <input class="wpwl-control" id="card-number" name="cardNumber" inputmode="numeric"
      value="CARD_NUMBER" required>
    <p>Test gateway. 4000 0000 0000 0002 is declined; any other number is approved.</p>
    <input type="hidden" name="shopperResultUrl">
    <button class="wpwl-button wpwl-button-pay">Pay now</button>`;
  form.shopperResultUrl.value = form.action;
  form.method = 'post';
  form.action = new URL(`checkouts/${scriptUrl.searchParams.get('checkoutId')}/payment`, scriptUrl);
});
