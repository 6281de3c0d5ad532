<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sidestage preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #000;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        position: relative;
        overflow: clip;
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its lists would render every row. */
      [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <link rel="stylesheet" href="/workbench.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web"></script>
    <!-- The optional end tags are omitted: Expo's server would insert the phone's entry point before them. -->
