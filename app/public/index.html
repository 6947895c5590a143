<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/inter.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/icons.ttf" as="font" type="font/ttf" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/inter.woff2) format('woff2');
      }
      @font-face {
        font-family: Icons;
        src: url(/icons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* Focusing a field in a sliding sheet would scroll the sheet's frame. */
      [data-layer] > div {
        overflow: clip !important;
      }
      input {
        text-rendering: inherit;
      }
      /* A field's frame shows its focus. */
      input,
      textarea {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #090b12;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
