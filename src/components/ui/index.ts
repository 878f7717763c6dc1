export * from './AppText';
export * from './Button';
export * from './Icon';
export * from './IconButton';
export * from './PressableSurface';
export * from './SegmentedControl';
