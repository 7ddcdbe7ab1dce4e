/* The page around the app. The screens take their styles from the theme. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #f2f2f7;
  overflow: hidden;
  /* Dragging a list or a page must not pull the tab into a reload. */
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Over the title, so that it hides neither Back, a list's first row nor the main action. Taps go through it. */
#snackbar {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 4px) 8px auto;
  z-index: 10000;
  pointer-events: none;
}

body:has([data-testid='bar-with-exit']) #snackbar {
  left: 48px;
}

#snackbar p {
  display: flex;
  align-items: center;
  min-height: 2.25rem;
  max-width: 608px;
  margin: 0 auto;
  padding: 12px 16px;
  border-radius: 12px;
  background: #3d3d41;
  color: #fff;
  font-size: 1.1875rem;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #000;
  }
}
