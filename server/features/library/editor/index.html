<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Article editor</title>
    <link rel="stylesheet" href="quill.snow.css" />
    <link rel="stylesheet" href="editor.css" />
    <script src="quill.js" defer></script>
    <script src="editor.js" defer></script>
  </head>
  <body>
    <div id="editor"></div>
  </body>
</html>
