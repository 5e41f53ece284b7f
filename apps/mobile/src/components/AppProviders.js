/** Supplies the runtime, translations and theme, and shows toasts over `children`. */

import PropTypes from 'prop-types';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeContext } from '../context/RuntimeContext';
import { AppTheme } from '../context/ThemeContext';
import createThemedStyles from '../design-system/createThemedStyles';
import ToastHost from './ToastHost';

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));

function RootView({ children }) {
  return <GestureHandlerRootView style={useStyles().root}>{children}</GestureHandlerRootView>;
}

RootView.propTypes = {
  children: PropTypes.node.isRequired,
};

function AppProviders({ runtime, children }) {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <AppTheme>
          <RootView>
            {children}
            <ToastHost />
          </RootView>
        </AppTheme>
      </I18nextProvider>
    </RuntimeContext>
  );
}

AppProviders.propTypes = {
  runtime: PropTypes.shape({ i18n: PropTypes.object.isRequired }).isRequired,
  children: PropTypes.node.isRequired,
};

export default AppProviders;
