<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Tintbench</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/assets/dev/preview.css" />
  </head>
  <body>
    <div id="root"><p id="status">Building the preview…</p></div>
    <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
