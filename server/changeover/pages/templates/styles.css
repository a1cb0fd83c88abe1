:root {
  color-scheme: dark;
  background: radial-gradient(20rem at 100% 0, rgb(201 29 36 / 40%), transparent) no-repeat #000000;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1.5rem 1rem 2.5rem;
  color: #d6d6d6;
  font-family: Nunito, ui-rounded, system-ui, sans-serif;
  line-height: 1.6;
  overflow-wrap: break-word;
}
header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font-size: 1.125rem;
}
header,
h1,
h2,
strong {
  color: #ffffff;
  font-weight: 800;
}
h1 {
  margin: 1.5rem 0 1rem;
  font-size: 1.875rem;
  line-height: 1.2;
}
h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.125rem;
}
p,
ul,
ol {
  margin: 0.5rem 0;
}
ul,
ol {
  padding-left: 1.25rem;
}
li {
  margin: 0.5rem 0;
}
a,
li::marker {
  color: #ff5b57;
  font-weight: 700;
}
.summary {
  padding: 1rem;
  border: 1px solid rgb(255 255 255 / 8%);
  border-radius: 18px;
  background: #0e0e10;
  color: #ffffff;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.5rem;
  margin-top: 2.5rem;
  padding-top: 0.5rem;
  border-top: 1px solid rgb(255 255 255 / 8%);
}
nav a {
  padding: 0.625rem 0;
  text-decoration: none;
}
nav a[aria-current] {
  color: #9b9b9b;
}
