// A phone runs one copy of the app, so only the browser's twin has anything to do.
export {};
