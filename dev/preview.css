body.stage {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  padding: 0 24px;
  overflow: auto;
  background: #23263a;
}

.stage iframe {
  flex: none;
  width: 393px;
  height: 852px;
  border: 8px solid #05060c;
  border-radius: 60px;
  background: #090b16;
  box-shadow:
    0 0 0 2px #454d7c,
    0 24px 60px rgb(0 0 0 / 45%);
}

.stage iframe.landscape {
  width: 852px;
  height: 393px;
}

.stage aside {
  flex: 0 1 800px;
  min-width: 340px;
  max-height: 100%;
  overflow: auto;
  scrollbar-color: #454d7c transparent;
}

/* The head unit stays in view while the controls scroll. */
#car-display {
  position: sticky;
  top: 0;
  z-index: 1;
  background: #23263a;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: 54px 0 30px !important;
}

@media (orientation: landscape) {
  body > div[style*='safe-area-inset'] {
    padding: 0 16px 16px 50px !important;
  }
}

/* A small phone has a plain status bar and no home bar. */
@media (orientation: portrait) and (max-width: 340px) {
  body > div[style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
body:not(.stage) * {
  scrollbar-width: none;
}

input {
  outline: none;
}
