@font-face {
  font-family: Inter;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#dde3ec, #040d14);
  --card: light-dark(#fff, #10283a);
  --text: light-dark(#111827, #f1f5f9);
  --quiet: light-dark(#4b5563, #9fb3c2);
  --link: light-dark(#0b7285, #4fd1e3);
  --tint: light-dark(#e0f5f8, #12394a);
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    13px Inter,
    sans-serif;
}

iframe {
  width: 375px;
  height: clamp(568px, 100vh - 32px, 812px);
  border: 0;
  border-radius: 28px;
  box-shadow:
    0 0 0 6px #0b1f30,
    0 16px 48px rgb(6 27 46 / 30%);
}

@media (width <= 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }
}

form {
  width: min(530px, 100vw - 32px);
  columns: 250px;
  column-gap: 10px;
}

header {
  column-span: all;
}

h1 {
  margin: 0;
  font-size: 17px;
}

p {
  margin: 2px 0 10px;
  color: var(--quiet);
}

section {
  display: grid;
  gap: 6px;
  margin-bottom: 10px;
  padding: 12px;
  border-radius: 14px;
  background: var(--card);
  break-inside: avoid;
}

h2 {
  margin: 0;
  color: var(--quiet);
  font-size: 12px;
}

time {
  font-size: 17px;
  font-variant-numeric: tabular-nums;
}

label,
.buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

button,
select {
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--link);
  font: inherit;
  cursor: pointer;
}

button {
  flex-grow: 1;
}

button:active {
  opacity: 0.65;
}

button.primary {
  padding: 10px;
  background: #ffb84d;
  color: #0a3d62;
  font-weight: bold;
}
