import useAccount from '../hooks/useAccount';

export default function useInitialRouteName() {
  return useAccount(account => (account.user || account.isGuest ? 'Tabs' : 'SignIn'));
}
