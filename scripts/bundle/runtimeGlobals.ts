const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
  RegExp Set String Symbol SyntaxError TextDecoder TextEncoder TypeError URIError Uint16Array
  Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat
  parseInt undefined unescape`;

const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob CustomEvent DOMException ErrorUtils Event EventTarget File
  FileReader FormData HTMLElement Headers Node Request Response URL URLSearchParams WebSocket
  XMLHttpRequest RN$Bridgeless __DEV__ __d __r alert cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch global nativePerformanceNow navigator
  performance process queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate
  setInterval setTimeout structuredClone window`;

export const RUNTIME_GLOBALS: ReadonlySet<string> = new Set(
  `${HERMES_GLOBALS} ${REACT_NATIVE_GLOBALS}`.trim().split(/\s+/),
);

/** Globals that exist only in part, with the members that they have. index.js installs `crypto`. */
export const PARTIAL_GLOBALS: ReadonlyMap<string, readonly string[]> = new Map([
  [
    'Intl',
    ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  ],
  ['crypto', ['getRandomValues']],
]);
