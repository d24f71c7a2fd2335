<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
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
      /* Shown until the app has downloaded, so it uses the browser's own colours. */
      #launch {
        color-scheme: light dark;
        flex: 1;
        display: grid;
        place-content: center;
        background: Canvas;
        color: CanvasText;
        font:
          1rem system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Flexshift needs JavaScript. Turn it on in your browser's settings.</noscript>
    <div id="root"><div id="launch" role="status">Opening Flexshift…</div></div>
  </body>
</html>
