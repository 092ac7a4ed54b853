* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px 20px 32px;
  background: #141b22;
  color: #fff;
  font: 500 1rem/1.45 system-ui, sans-serif;
  color-scheme: dark;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 32px;
  font-size: 1.5rem;
  font-weight: 800;
}
main,
nav {
  display: grid;
  gap: 16px;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  overflow-wrap: anywhere;
}
h2 {
  margin-top: 16px;
  font-size: 1.0625rem;
}
main > p,
ol {
  color: #aeb9c2;
}
ol {
  display: grid;
  gap: 8px;
  padding-left: 1.25rem;
}
li::marker {
  color: #7fe08a;
  font-weight: 800;
}
.pass {
  padding: 20px;
  border-radius: 20px;
}
.diesel {
  background: linear-gradient(120deg, #1b232c, #364352);
  --accent: #ffc94a;
}
.blend {
  background: linear-gradient(120deg, #0a4638, #11735a);
  --accent: #8ff0c0;
}
.unleaded {
  background: linear-gradient(120deg, #152c66, #2450b0);
  --accent: #9ccbff;
}
.grade {
  color: var(--accent);
  font-weight: 800;
}
.litres {
  margin: 8px 0 16px;
  font-size: 3rem;
  font-weight: 800;
  line-height: 1.1;
}
.expiry {
  font-size: 0.875rem;
}
.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  border: 1.5px solid #364352;
  border-radius: 28px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.primary {
  border: 0;
  background: #7fe08a;
  color: #141b22;
}
