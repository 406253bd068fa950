body {
  background: #0a0a0f;
  color-scheme: dark;
}

/* A phone has no permanent scroll bars, and draws no outline around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A phone's status bar and home indicator. SafeAreaProvider measures an element that is padded
 * with env(safe-area-inset-*), which is 0 in a desktop browser.
 */
body > div[style*='safe-area-inset-top'] {
  padding-top: 44px !important;
  padding-bottom: 24px !important;
}
