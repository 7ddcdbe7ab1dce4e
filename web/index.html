<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>Field Capture</title>
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="stylesheet" href="assets/{styles}" />
    <script type="module" src="assets/{script}"></script>
  </head>
  <body>
    <main id="root"></main>
    <noscript
      >Field Capture needs JavaScript. Allow it for this site, then reload.
      <span lang="es"
        >Field Capture necesita JavaScript. Permítalo en este sitio y recargue.</span
      ></noscript
    >
  </body>
</html>
