<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Map</title>
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root" style="touch-action: none; cursor: grab"></div>
    <script type="module" src="./map/main.tsx"></script>
  </body>
</html>
