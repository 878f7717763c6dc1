export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 800 },
  tablet: { width: 1180, height: 800 },
};
