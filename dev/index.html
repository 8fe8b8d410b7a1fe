<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <title>Undertone preview</title>
  </head>
  <body>
    <!-- In an iframe, the app's window size and modals are those of the phone. -->
    <div class="phone"><iframe title="Undertone" src="./app.html"></iframe></div>
    <aside id="panel"></aside>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
