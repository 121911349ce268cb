<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Komadome</title>
    <link rel="icon" href="../../app/assets/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font-family: sans-serif">Loading the app…</p>
    </div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
