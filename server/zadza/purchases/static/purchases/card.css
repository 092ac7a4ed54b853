.reference {
  display: inline-block;
}

.details {
  padding-block: 4px;
}

.details div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
  padding-block: 12px;
}

.details div + div {
  border-top: 1px solid var(--border);
}

.details dt {
  color: var(--text-secondary);
}

.details dd {
  font-weight: 700;
}

.note {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

/* The delay keeps the notice from flashing while the widget loads. */
.no-form {
  display: flex;
  flex: 1;
  flex-direction: column;
  animation: reveal 0s 2s backwards;
}

@keyframes reveal {
  from {
    visibility: hidden;
  }
}

main:has(.wpwl-form) .no-form,
main:not(:has(.wpwl-form)) .note {
  display: none;
}

/* The gateway's widget. `main` outweighs the rules of the stylesheet that the widget adds. */

main .wpwl-form {
  max-width: none;
  margin: 0;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

main .wpwl-group:not(.wpwl-group-submit) {
  margin-bottom: 12px;
}

main .wpwl-label {
  display: block;
  width: 100%;
  padding-bottom: 4px;
  font-size: 0.8125rem;
  font-weight: 700;
}

main .wpwl-wrapper {
  width: 100%;
}

/* White in both themes: the number and CVV are in the gateway's iframes, whose text is dark. */
main .wpwl-control {
  width: 100%;
  height: 3.5rem;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 16px;
  background: #ffffff;
  color: #141b22;
  color-scheme: light;
  font: inherit;
  font-size: 1.0625rem;
}

main .wpwl-control.wpwl-has-error {
  border-color: var(--danger);
}

main .wpwl-hint {
  color: var(--danger);
}

main .wpwl-button.wpwl-button-pay {
  width: 100%;
  min-height: 56px;
  margin-top: 4px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
}

main .wpwl-button.wpwl-button-pay:is(:active, :disabled) {
  opacity: 0.7;
}
