:root {
  color-scheme: light dark;
  --card: light-dark(#fff, #19191d);
  --fill: light-dark(#e6e6ec, #26262c);
  --secondary: light-dark(#5f5f69, #a1a1ab);
}
body {
  margin: 0;
  font:
    15px/1.45 system-ui,
    sans-serif;
  background: light-dark(#f2f2f7, #0d0d0f);
}
main {
  max-width: 720px;
  margin: auto;
  padding: 20px;
}
h2 {
  margin: 24px 4px 8px;
  font-size: 12px;
  text-transform: uppercase;
  color: var(--secondary);
}
section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
  overflow-wrap: anywhere;
}
p,
details {
  margin: 6px 0;
  color: var(--secondary);
}
a {
  color: light-dark(#2450d8, #8fa9ff);
}
nav,
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav a,
button,
input,
select {
  padding: 10px 16px;
  border: 0;
  border-radius: 20px;
  font: inherit;
  color: inherit;
  background: var(--fill);
  text-decoration: none;
}
nav a,
button {
  font-weight: 600;
  cursor: pointer;
}
input[name='address'] {
  flex: 1 1 100%;
}
iframe {
  width: 100%;
  height: 420px;
  border: 0;
}
.email {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
.email code {
  flex: none;
  font-size: 20px;
  font-weight: 700;
  user-select: all;
}
.side-by-side {
  display: grid;
  grid-template-columns: 390px 390px minmax(320px, 1fr);
  gap: 20px;
  padding: 20px;
}
.side-by-side iframe {
  height: min(844px, 100vh - 40px);
  border-radius: 24px;
  outline: 2px solid var(--fill);
}
