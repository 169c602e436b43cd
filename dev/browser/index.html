<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kunang: app and provider console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./console/styles/page.css" />
    <link rel="stylesheet" href="./console/styles/parts.css" />
    <link rel="stylesheet" href="./console/styles/panels.css" />
  </head>
  <body>
    <aside class="stage" aria-label="Phone">
      <iframe title="The Kunang app" src="/app.html"></iframe>
    </aside>
    <div id="console"></div>
    <script type="module" src="./console/main.tsx"></script>
  </body>
</html>
