import ErrorBoundary from '../components/ErrorBoundary';

/** Props of every stack navigator. Screens draw their own headers. */
export const STACK_NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
};
