export {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native/pure';
export * from './actions';
export * from './mapActions';
export * from './renderApp';
