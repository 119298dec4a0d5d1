<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Spanwise preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone never scrolls a clipped view to show what has focus, and a browser would. */
      [data-testid='chart'],
      [data-testid='chart'] > div {
        overflow: clip;
      }
      /* A phone's switch keeps its white thumb when it is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
    <script>
      // A list draws its next rows on a timer on a phone. Here it would wait for an idle callback,
      // which may not come while a finger is down. Without that function it uses a timer too.
      window.requestIdleCallback = undefined;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
