/** The app's root. `services` holds the adapters for hardware and the operating system. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import AppProviders from './src/components/AppProviders';
import ErrorBoundary from './src/components/ErrorBoundary';
import LoadErrorState from './src/design-system/components/LoadErrorState';
import useStartup from './src/hooks/useStartup';
import RootNavigator from './src/navigation/RootNavigator';
import createRuntime from './src/stores/createRuntime';

function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  const { status, retryStartup } = useStartup(runtime);
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary>
        {status === 'ready' && <RootNavigator />}
        {status === 'error' && <LoadErrorState onRetry={retryStartup} />}
      </ErrorBoundary>
    </AppProviders>
  );
}

App.propTypes = {
  services: PropTypes.object.isRequired,
};

export default App;
