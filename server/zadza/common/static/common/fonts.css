/* The Latin subsets from the npm package @fontsource/plus-jakarta-sans. */

@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 400 500;
  font-display: swap;
  src: url("fonts/plus-jakarta-sans-latin-500-normal.woff2");
}

@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 600 800;
  font-display: swap;
  src: url("fonts/plus-jakarta-sans-latin-700-normal.woff2");
}
