<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>City Transport</title>
  <script src="/return.js"></script>
</html>
