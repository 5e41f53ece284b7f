<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Holeward preview</title>
<link rel="icon" href="data:," />
<style>
  body {
    margin: 0;
    padding: 16px;
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    align-items: flex-start;
    gap: 32px;
    background: #d9d9d0;
    color: #111f3d;
    font:
      14px/1.4 system-ui,
      sans-serif;
  }
  iframe {
    width: 390px;
    height: 844px;
    border: 10px solid #0a1222;
    border-radius: 52px;
    background: #f6f5f1;
  }
  #controls {
    width: 360px;
  }
  fieldset {
    margin: 0 0 10px;
    padding: 8px 12px 12px;
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    border: 1px solid #b4b4a8;
    border-radius: 12px;
  }
  legend {
    font-weight: 700;
  }
  label {
    width: 100%;
    display: flex;
    justify-content: space-between;
    align-items: center;
  }
  input,
  select {
    width: 140px;
    box-sizing: border-box;
    font: inherit;
  }
  button {
    padding: 6px 10px;
    font: inherit;
  }
  p {
    margin: 0;
    width: 100%;
    white-space: pre-line;
  }
  [role='status'] {
    min-height: 3lh;
  }
  @media (max-width: 480px) {
    body {
      padding: 0;
    }
    iframe {
      width: 100vw;
      height: 100vh;
      border: 0;
      border-radius: 0;
    }
  }
</style>
<iframe title="Phone" src="/dev/app.html"></iframe>
<aside id="controls" aria-label="Preview controls">Building the app…</aside>
