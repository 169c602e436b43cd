<!DOCTYPE html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Kunang</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #14213d;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      textarea {
        field-sizing: content;
      }
      /* As on a phone, a covered screen keeps its size and its scroll position. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- A phone has its fonts from the start. -->
    <script>
      document.fonts.forEach(font => font.load());
    </script>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>
