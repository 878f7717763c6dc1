import react from '@vitejs/plugin-react';
import path from 'node:path';
import { createLogger, type InlineConfig, type Logger } from 'vite';

const DEV_DIRECTORY = path.resolve('dev');
export const CACHE_DIRECTORY = path.resolve('.cache');

// The UI libraries ship their browser builds as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Omits the proxy's errors for a socket that a killed app resets. */
function createFilteredLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
        logger.error(message, options);
      }
    },
  };
}

/** The configuration shared by the development server and the build that the browser tests load. */
export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const rolldownOptions = { checks: { bundlerTimings: false } };
  return {
    configFile: false,
    root: DEV_DIRECTORY,
    mode,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    logLevel: 'warn',
    customLogger: createFilteredLogger(),
    clearScreen: false,
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    worker: { format: 'es', rolldownOptions },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions,
    },
  };
}
