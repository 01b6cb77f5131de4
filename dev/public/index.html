<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a transport error, Firestore would load a test image from google.com. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <link rel="icon" href="data:," />
    <title>Roundbook</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
