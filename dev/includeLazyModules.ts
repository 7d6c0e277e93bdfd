// A phone has the whole app in one bundle, so `import()` works offline. For a browser Metro would
// fetch those modules on demand; this reference puts them in the main bundle without running them.
require.context('../src', true, /^\.\/(components|generated|hooks|lib|workflows)\/.+\.tsx?$/);
