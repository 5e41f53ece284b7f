export default function useInitialRouteName() {
  return 'Tabs';
}
