<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tarnway preview</title>
    <link rel="icon" href="/generated/icon.png" />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/generated/previewConfig.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
