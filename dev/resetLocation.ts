// A phone always launches the app at its root, so a browser reload does too. expo-router reads the
// location when it is first imported, which is why this is a module of its own.
window.history.replaceState(null, '', '/');
