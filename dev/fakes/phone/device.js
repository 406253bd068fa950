export function createFakeDevice() {
  const wakeLocks = new Set();
  const hapticFeedbackKinds = [];
  const copiedTexts = [];
  const sharedTexts = [];
  let timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  let isSplashScreenVisible = true;

  return {
    getTimeZone: () => timeZone,
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => {
        wakeLocks.delete(wakeLock);
      };
    },
    playHapticFeedback(kind) {
      hapticFeedbackKinds.push(kind);
    },
    async copyText(text) {
      copiedTexts.push(text);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },

    // Controls and records

    setTimeZone(value) {
      timeZone = value;
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
    isScreenKeptAwake: () => wakeLocks.size > 0,
    hapticFeedbackKinds,
    copiedTexts,
    sharedTexts,
  };
}
