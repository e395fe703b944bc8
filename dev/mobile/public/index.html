<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cordon</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* An installed Inter is the closest match to the phones' system fonts. */
      body,
      body * {
        font-family: Inter, system-ui, sans-serif !important;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, a FlashList measures its
         rows as 0 high and mounts all of them. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
