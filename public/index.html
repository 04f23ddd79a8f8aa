<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* With the sheet's own overflow: hidden, typing while it slides in would scroll it out of place. */
      [role='dialog'] > div > div {
        overflow: clip !important;
      }
      [role='button'],
      [role='radio'],
      [role='tab'],
      [role='switch'] {
        user-select: none;
        touch-action: manipulation;
      }
    </style>
  </head>
  <body>
    <noscript>Для работы дневника нужен JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
