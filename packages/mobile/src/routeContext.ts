/** The route files. Every entry point shares them, wherever its own Expo project is. */
export const routeContext = require.context("../app", true, /\.tsx$/);
