<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dawnate preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Dawnate" src="./phone.html"></iframe>
    <aside id="panel" aria-label="Control panel"></aside>
    <script type="module" src="./panel/main.jsx"></script>
  </body>
</html>
