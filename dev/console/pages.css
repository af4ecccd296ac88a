:root {
  color-scheme: light dark;
  --brand: light-dark(#0b7954, #1eb98b);
  --on-brand: light-dark(#ffffff, #171717);
  --tint: light-dark(#e1f3ed, #2b3e38);
  --page: light-dark(#f0fdf4, #1e1e1e);
  --card: light-dark(#ffffff, #2d2d2d);
  --text: light-dark(#171717, #e5e5e5);
  --quiet: light-dark(#546d7a, #a5a5ad);
  --border: light-dark(#e2e8f0, #424242);
  --error: light-dark(#d01212, #f97e7e);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    Arial,
    sans-serif;
}

header {
  padding: 28px 20px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(135deg, #0b7954, #546d7a);
  color: #ffffff;
  text-align: center;
}

h1,
h2,
header p {
  margin: 0;
}

h1 {
  font-size: 24px;
}

h2 {
  margin-bottom: 12px;
  font-size: 18px;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  align-items: start;
  gap: 16px;
  max-width: 1200px;
  margin: auto;
  padding: 20px 16px;
}

main.narrow {
  max-width: 460px;
}

section {
  max-height: 520px;
  padding: 20px;
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 2px 8px #0000000f;
}

label {
  display: block;
  margin-bottom: 16px;
  font-weight: 600;
}

input,
button {
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
  font-size: 16px;
}

input {
  width: 100%;
  margin-top: 6px;
  border: 1px solid #78909c;
  background: var(--card);
  color: var(--text);
  font-weight: 400;
}

button {
  border: 0;
  background: var(--tint);
  color: var(--brand);
  font-weight: 700;
  cursor: pointer;
}

button.main {
  width: 100%;
  background: var(--brand);
  color: var(--on-brand);
}

a {
  color: var(--brand);
  font-weight: 600;
}

a.back {
  display: block;
  padding: 14px;
  text-align: center;
}

table {
  width: 100%;
  border-collapse: collapse;
}

td,
details {
  padding: 8px 8px 8px 0;
  border-top: 1px solid var(--border);
  vertical-align: top;
}

summary {
  cursor: pointer;
}

pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
}

.row > label {
  flex: 1;
  min-width: 100px;
}

.digits {
  white-space: nowrap;
  user-select: all;
}

.quiet {
  color: var(--quiet);
}

.error {
  color: var(--error);
  font-weight: 600;
}
