<!doctype html>
<html lang="en">
  <head>
    <title>The browser's engine without its screens</title>
    <link rel="icon" href="../../../assets/icon.svg?no-inline" />
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
