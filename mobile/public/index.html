<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#241C66" />
    <meta name="color-scheme" content="only light" />
    <meta name="google" content="notranslate" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/web-192.png" />
    <title>Space Visitors</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #241c66;
      }
      #root {
        display: flex;
      }
      /* A thumb that rests on words would select them. */
      @media (pointer: coarse) {
        #root {
          -webkit-user-select: none;
          user-select: none;
        }
        #root :is(input, textarea) {
          -webkit-user-select: text;
          user-select: text;
        }
      }
      /* Light inside dark, so that it shows on the sky and on paper. Drawn inwards, so that no list cuts it off. */
      #root :focus-visible {
        outline: 3px solid #fff;
        outline-offset: -3px;
        box-shadow:
          0 0 0 3px #241c66,
          inset 0 0 0 4px #241c66;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
