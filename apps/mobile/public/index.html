<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <link rel="manifest" href="/manifest.json">
    <link rel="apple-touch-icon" href="/icon-192.png">
    <title>Lotwright</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: hsl(var(--background)); -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
      * { scrollbar-color: hsl(var(--line)) transparent; scrollbar-width: thin; }
      :focus-visible { outline: 2px solid hsl(var(--primary)); outline-offset: 1px; }
      body :is(input, textarea):placeholder-shown,
      body :is(input, textarea)::placeholder { color: hsl(var(--muted)); }
    </style>
    <style id="inactive-screens">
      /*
       * React Navigation hides inactive screens with an inline `display: none`.
       * A FlashList inside one measures its rows as 0 px and mounts all of them.
       */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Lotwright needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
