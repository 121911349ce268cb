<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Komadome simulator</title>
    <link rel="icon" href="../../app/assets/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./simulator/simulator.css" />
  </head>
  <body>
    <div id="root"><p style="padding: 24px">Loading the simulator…</p></div>
    <script type="module" src="./simulator/main.tsx"></script>
  </body>
</html>
