import createListenerSet from './createListenerSet';

export default function createFakeLifecycle() {
  const { addListener, notifyListeners } = createListenerSet();
  return { addForegroundListener: addListener, controls: { enterForeground: notifyListeners } };
}
