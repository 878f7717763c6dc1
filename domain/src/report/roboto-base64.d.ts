declare module 'roboto-base64' {
  /** TrueType files in Base64. */
  const fontFiles: Record<'normal' | 'bold', string>;
  export default fontFiles;
}
