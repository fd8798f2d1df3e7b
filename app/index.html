<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1c1410" />
    <title>المعرض</title>
    <link rel="icon" href="/favicon.png" vite-ignore />
    <script type="module" src="./index.ts"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1c1410;
        color: #f5f0eb;
      }
      #root {
        display: flex;
      }
      #root > svg {
        margin: auto;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج المعرض إلى تفعيل JavaScript في المتصفح.</noscript>
    <div id="root">
      <svg width="72" height="72" viewBox="-50 -50 100 100" aria-hidden="true">
        <g fill="none" stroke="#e8845c" stroke-width="3">
          <rect x="-32" y="-32" width="64" height="64" />
          <rect x="-32" y="-32" width="64" height="64" transform="rotate(45)" />
        </g>
      </svg>
    </div>
    <!--first-view-->
  </body>
</html>
