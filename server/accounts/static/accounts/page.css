:root {
  color-scheme: light dark;
  --primary: #2e7d32;
  --primary-tint: #e8f5e9;
  --on-primary: #ffffff;
  --secondary: #1565c0;
  --page: #f4f5f2;
  --surface: #ffffff;
  --hairline: #e2e5df;
  --text: #171c18;
  --text-secondary: #59625b;
  --caution: #9a5200;
  --caution-tint: #fff3e0;
  --danger: #c62828;
  --danger-tint: #ffebee;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #81c784;
    --primary-tint: #1c3320;
    --on-primary: #101411;
    --secondary: #64b5f6;
    --page: #101411;
    --surface: #1a201b;
    --hairline: #2c352e;
    --text: #edf1ec;
    --text-secondary: #a5afa7;
    --caution: #ffb74d;
    --caution-tint: #3a2a12;
    --danger: #ef9a9a;
    --danger-tint: #3d1b1b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 680px;
  margin: 0 auto;
  background: var(--page);
  color: var(--text);
  font-family:
    Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  font-size: 0.9375rem;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  background: var(--surface);
}
header strong {
  flex: none;
  font-size: 1.0625rem;
}
header span {
  margin-left: auto;
  text-align: right;
}
footer {
  padding: 8px 24px 24px;
  text-align: center;
}
h1 {
  font-size: 1.25rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1.0625rem;
}
a {
  color: var(--primary);
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.card {
  display: grid;
  gap: 10px;
  margin: 12px 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(16 20 17 / 8%);
}
.message {
  margin-top: 48px;
  padding: 32px 24px;
  text-align: center;
}
.button {
  display: block;
  width: 100%;
  padding: 13px 20px;
  border: 0;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
:is(.button, button):active {
  opacity: 0.7;
}
