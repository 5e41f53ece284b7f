<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Holeward</title>
<link rel="icon" href="data:," />
<style>
  @font-face {
    font-family: Ionicons;
    src: url(/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf);
  }
  /* Inter represents the phone's system font, under a name in react-native-web's font stack. */
  @font-face {
    font-family: 'Segoe UI';
    font-weight: 100 900;
    src: url(/inter-ui/variable/InterVariable.woff2);
  }
  body {
    margin: 0;
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
    overflow: hidden;
    word-break: keep-all;
  }
  #root {
    display: flex;
    height: 100vh;
  }
  * {
    scrollbar-width: none;
  }
  /* Unlike a phone, a browser scrolls a sheet's container to reveal a focused field. */
  [aria-modal] div[style*='overflow: hidden'] {
    overflow: clip !important;
  }
  /* react-native-web ignores `thumbColor` while a switch is on. */
  div:has(+ input[role='switch']) {
    background-color: white !important;
  }
</style>
<div id="root"></div>
<script src="/dev/index.bundle?platform=web"></script>
