html {
  color-scheme: dark;
  background: #0a0f16;
  overscroll-behavior: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #eaf4fb;
  outline-offset: 2px;
}
