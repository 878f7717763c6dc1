import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{domain,server,src,dev,scripts,test}/**/*.test.ts'],
    // Jest runs test/native/; Playwright runs the *.spec.ts files.
    exclude: ['**/node_modules/**', 'test/native/**'],
    // No test mocks a module, so a worker can load the app and the server once for all its files.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
