// CommonJS, because Playwright loads the server's TypeScript without import.meta. build.js maps __dirname to the output directory.
exports.MODULE_DIRECTORY = __dirname;
