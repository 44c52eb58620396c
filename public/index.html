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
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-items: center;
        background: #f9fafb;
      }
      #splash svg {
        width: 96px;
        animation: waiting 1s 1s ease-in-out infinite alternate;
      }
      @media (prefers-reduced-motion: no-preference) {
        @keyframes waiting {
          to {
            opacity: 0.5;
          }
        }
      }
      /* The router gives no size to a screen that is built ahead of its tap. With one, it is laid
         out while the finger is still down. Coverable keeps it from sight. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        z-index: -1;
      }
    </style>
  </head>
  <body>
    <noscript>
      <style>
        #splash {
          display: none;
        }
      </style>
      Beekeeping Log needs JavaScript.
    </noscript>
    <div id="splash" role="progressbar" aria-label="Beekeeping Log">
      <svg viewBox="0 0 1024 1024">
        <rect width="1024" height="1024" rx="224" fill="#2463EB" />
        <path
          d="M512 242 746 377v270L512 782 278 647V377zM408 518l76 76 136-152"
          fill="none"
          stroke="#fff"
          stroke-width="56"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
    </div>
    <div id="root"></div>
  </body>
</html>
