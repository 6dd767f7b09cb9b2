/* The insets of a phone with a notch, set on the element that measures env(safe-area-inset-*). */
body > div[style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* A phone draws no scroll bar track and no browser outline around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.confirm-dialog {
  box-sizing: border-box;
  width: 300px;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 28px;
  outline: none;
  background: light-dark(#f7f7f9, #26282c);
  color: light-dark(#111, #fff);
  color-scheme: var(--color-scheme, light dark);
  font:
    15px/1.35 -apple-system,
    Roboto,
    Arial,
    sans-serif;
}

.confirm-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.confirm-dialog h2 {
  margin: 0 8px 6px;
  font-size: 17px;
}

.confirm-dialog p {
  margin: 0 8px;
}

.confirm-dialog form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 18px;
}

.confirm-dialog button {
  flex: 1;
  min-height: 46px;
  padding: 0 14px;
  border: 0;
  border-radius: 23px;
  outline: none;
  background: light-dark(#e4e4e8, #3b3e44);
  color: inherit;
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
}

.confirm-dialog button.destructive {
  color: light-dark(#b3261e, #ff9d94);
}
