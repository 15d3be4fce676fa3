:root {
  --page: #f4f5f7;
  --card: #fff;
  --line: #e5e7eb;
  --text: #111827;
  --quiet: #5b6472;
  --primary: #0a3d62;
  --on-primary: #fff;
  --link: #0b7285;
  --link-tint: #e0f5f8;
  --good: #166534;
  --dawn: #ffb84d;
  --on-dawn: #0a3d62;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #081722;
    --card: #10283a;
    --line: #1e3a50;
    --text: #f1f5f9;
    --quiet: #9fb3c2;
    --primary: #4fd1e3;
    --on-primary: #06202f;
    --link: #4fd1e3;
    --link-tint: #12394a;
    --good: #86efac;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 30rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.5 Inter,
    Vazirmatn,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  color: var(--quiet);
  font-size: 0.8125rem;
}

header b {
  color: var(--text);
  font-size: 1.25rem;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

footer,
.hint {
  color: var(--quiet);
  font-size: 0.8125rem;
  text-align: center;
}

/* The gradient ends before the bright teal, on which white text is too faint. */
.banner {
  padding: 28px 24px;
  border-radius: 16px;
  background:
    radial-gradient(
      circle at 94% 8%,
      transparent 69px,
      #ffffff14 70px 94px,
      transparent 95px
    ),
    linear-gradient(110deg, #0a3d62, #0b7a8c);
  color: #fff;
  text-align: center;
  text-wrap: balance;
}

h1 {
  margin-block: 4px 8px;
  font-size: 1.5rem;
  line-height: 1.3;
}

.logo {
  width: 80px;
  height: 80px;
  fill: none;
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.rays,
.heart {
  stroke: var(--dawn);
}

.paid .heart {
  fill: var(--dawn);
}

.horizon {
  stroke: #fff;
}

.card {
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 1px 3px #0000000f;
}

.amounts div,
.receipt {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding-block: 8px;
}

.amounts dd {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.amounts div:last-child,
.receipt {
  margin-top: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
}

.amounts div:last-child {
  font-size: 1.0625rem;
  font-weight: 700;
}

.paid .amounts div:last-child dd {
  color: var(--good);
}

.receipt {
  flex-wrap: wrap;
}

.receipt span {
  display: block;
  color: var(--quiet);
  font-size: 0.8125rem;
}

.receipt bdi {
  font-weight: 600;
  -webkit-user-select: all;
  user-select: all;
}

a {
  display: grid;
  place-items: center;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}

a:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.pill {
  min-height: 44px;
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--link-tint);
  color: var(--link);
  font-size: 0.8125rem;
}

.button {
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.0625rem;
}

.button.dawn {
  background: var(--dawn);
  color: var(--on-dawn);
}
