<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Quotaline</title>
  </head>
  <body>
    <p>You can close this window.</p>
    <script>
      window.opener?.postMessage({ authUrl: location.href }, location.origin);
      window.close();
    </script>
  </body>
</html>
