/** Every route module. Metro resolves this call when it bundles the app. */
export const routeContext = require.context('./app');
