export * from './createThemedStyles';
export * from './libraryThemes';
export * from './ThemeProvider';
export * from './themes';
export * from './tokens';
