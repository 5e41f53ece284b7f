import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, going back sets `isConfirming` and keeps the screen. Other ways to leave,
 * such as `replace` and `popTo`, are not intercepted.
 */
export default function useLeaveGuard(isEnabled) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setIsConfirming(true);
    } else {
      navigation.dispatch(action);
    }
  });

  return { isConfirming, cancelLeave: () => setIsConfirming(false) };
}
