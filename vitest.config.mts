import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{domain,server,src,dev,scripts,test}/**/*.test.ts'],
    // Jest runs test/native/; Playwright runs the *.spec.ts files.
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
