:root {
  color-scheme: dark;
  background: #0a1628;
  color: #b8c5d6;
  font:
    1.0625rem/1.6 system-ui,
    sans-serif;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 2rem 1rem;
}

header {
  color: #d4af37;
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

h1,
h2 {
  font-family: Georgia, serif;
  line-height: 1.2;
}

h1 {
  margin: 0.5rem 0 1.25rem;
  color: #fff;
  font-size: 2.125rem;
}

h2 {
  margin: 2rem 0 0.5rem;
  color: #d4af37;
  font-size: 1.3125rem;
}

strong {
  color: #fff;
}

ul {
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.5rem;
}

.summary {
  padding: 1rem;
  border: 1px solid #2a3f5a;
  border-radius: 12px;
  background: #1a2f4a;
  color: #fff;
}

footer {
  margin-top: 2rem;
  border-top: 1px solid #2a3f5a;
}

footer a {
  display: inline-block;
  padding: 0.75rem 0;
  color: #d4af37;
}
