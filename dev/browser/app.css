html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  outline: none;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
  transition-duration: 1ms !important;
}

@media (max-height: 700px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 24px 0 16px !important;
  }
}

/* A covered screen keeps its size, as on a phone. Without one, FlashList mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.disconnected {
  display: grid;
  flex: 1;
  place-items: center;
  margin: 0;
  padding: 40px;
  background: #0b0f0d;
  color: #a7b3ae;
  font: 15px/22px Inter-Regular;
  text-align: center;
}
