<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tinless phone</title>
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.js"></script>
  </body>
</html>
