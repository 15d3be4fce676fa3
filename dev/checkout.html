<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test payment</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main>
      <h1>Test payment</h1>
      <p>The API is faked, so every payment succeeds and takes no card.</p>
      <p id="result"></p>
    </main>
    <script type="module" src="./preview/checkoutPage.js"></script>
  </body>
</html>
