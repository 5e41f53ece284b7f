import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/RuntimeContext';
import { hasPutts } from '../../domain/green/roundRules';

/** Discards a round without putts when its screen is closed in Setup, before `hasStarted`. */
export default function useEmptyRoundCleanup(round, hasStarted) {
  const navigation = useNavigation();
  const { records } = useServices();

  useEffect(() => {
    if (hasStarted || hasPutts(round)) {
      return undefined;
    }
    // After a failed deletion, starting the next round discards this one.
    return navigation.addListener('beforeRemove', () =>
      records.deleteSession(round.sessionId).catch(() => {}),
    );
  }, [hasStarted, navigation, records, round]);
}
