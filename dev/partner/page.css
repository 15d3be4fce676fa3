/* Deliberately unlike Dawnate: a donor must see that this is another site. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f5f3ef, #17161c);
  --surface: light-dark(#fff, #23222b);
  --border: light-dark(#dcd8d0, #413f4d);
  --text: light-dark(#1f1d29, #f2f0f7);
  --muted: light-dark(#5f5b6b, #b3afc2);
  --accent: light-dark(#4338ca, #b4b0ff);
  --danger: light-dark(#b42318, #ffa198);
  --success: light-dark(#166534, #86efac);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding-bottom: 24px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.test-notice {
  padding: 10px 16px;
  border-bottom: 2px dashed #a16207;
  background: #fde68a;
  color: #422006;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  text-wrap: balance;
}

.partner-name,
main {
  width: min(100% - 32px, 28rem);
  margin-inline: auto;
}

.partner-name {
  padding-block: 24px 12px;
  color: var(--accent);
  font-weight: 700;
}

main {
  padding: 24px 20px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
}

.message {
  margin-block: 4px 16px;
  color: var(--muted);
}

.paid .message {
  color: var(--success);
  font-weight: 600;
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 0 16px;
  padding-block: 10px;
}

dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.amounts div {
  border-top: 1px solid var(--border);
}

.amounts div:last-child {
  border-color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
}

.receipt {
  margin-top: 8px;
  padding: 4px 12px;
  border-radius: 6px;
  background: var(--background);
  font-size: 0.875rem;
}

.receipt div {
  flex-wrap: wrap;
  padding-block: 6px;
}

.receipt dt {
  color: var(--muted);
}

.receipt dd {
  font-weight: 600;
}

form {
  display: grid;
  gap: 10px;
  margin-top: 16px;
}

button,
a {
  min-height: 48px;
  padding: 11px 16px;
  border: 1px solid transparent;
  border-radius: 6px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

:is(button, a):active {
  opacity: 0.75;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.primary {
  background: var(--accent);
  color: var(--surface);
}

.secondary,
.danger {
  border-color: var(--border);
}

.danger {
  color: var(--danger);
}

.plain {
  color: var(--muted);
  text-decoration: underline;
}
