<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps Save above the on-screen keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F9FAFB" />
    <title>Beekeeping Log</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* The router takes a covered screen's size away, and its list would then measure every row
         as 0 high and draw them all. A phone keeps such a screen laid out, and so does this. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Set on the screen itself, this left it hidden in Chromium if its list changed on return. */
      #root [aria-hidden='true'][style*='display: none'] > * {
        content-visibility: hidden;
      }
      /* Or the keyboard would reach the tabs that lie behind the one shown. */
      #root [style*='z-index: -1'] > [aria-hidden='true'] {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Beekeeping Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
