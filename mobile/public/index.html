<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Your flights, trips and travel documents, with or without a signal." />
    <meta name="theme-color" content="#F7F8FA" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style id="expo-reset">
      html {
        height: 100dvh;
        background: #f7f8fa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121417;
        }
      }
      body {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Godwit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
