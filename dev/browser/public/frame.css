html {
  --desk: light-dark(#e8e0d5, #0e0b09);
  --background: light-dark(#faf6f0, #171310);
  --card: light-dark(#ffffff, #241e1a);
  --text: light-dark(#2a211b, #f4ede4);
  --muted: light-dark(#6e6258, #afa296);
  --line: light-dark(#e8e0d5, #3a312a);
  --accent: light-dark(#b4451f, #f0916a);
  --frame-height: min(844px, 100vh - 48px);
  color-scheme: light dark;
  height: 100%;
  overflow: hidden;
}

body {
  height: 100%;
  margin: 0;
  background: var(--background);
}

#root {
  display: flex;
  height: 100%;
  /* As on a phone, a drag selects no text. */
  user-select: none;
}

#panel {
  display: none;
}

.notice {
  margin: auto;
  padding: 32px;
  color: var(--text);
  font:
    17px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.toaster li {
  --normal-bg: var(--text);
  --normal-border: var(--text);
  --normal-text: var(--background);
  --border-radius: 16px;
  --toast-icon-margin-end: 10px;
}

/* A toast must not catch a tap meant for the control beneath it. */
.toaster,
.toaster * {
  pointer-events: none !important;
}

@media (min-width: 800px) and (min-height: 500px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: var(--desk);
  }

  /* The body is the phone. Containment keeps fixed sheets and toasts inside it. */
  body {
    contain: strict;
    flex: none;
    width: 390px;
    height: var(--frame-height);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px light-dark(#2a211b, #3a312a),
      0 24px 64px rgb(42 33 27 / 30%);
  }

  #panel {
    display: block;
  }
}
