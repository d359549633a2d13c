<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Workers do not inherit this policy: the native module also sends it as a header with every file. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'"
    />
    <title>Twosharp engine</title>
    <script type="module" src="page.js"></script>
  </head>
  <body></body>
</html>
