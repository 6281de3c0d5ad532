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
      .workbench {
        flex: 1;
        display: flex;
        gap: 32px;
        align-items: center;
        justify-content: center;
        background: #2a2d2f;
        color: #f5f7f7;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      .workbench iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 40px;
      }
      .workbench aside {
        width: 340px;
        max-height: 96vh;
        overflow: auto;
        overflow-wrap: anywhere;
      }
      .workbench label {
        display: block;
      }
      .workbench h2 {
        margin: 16px 0 4px;
        font-size: 12px;
        text-transform: uppercase;
        color: #9ca6a7;
      }
      .workbench p {
        margin: 4px 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web"></script>
    <!-- The optional end tags are omitted: Expo's server would insert the phone's entry point before them. -->
