import createToastStore from '../../src/stores/toastStore';

function showUndoToast() {
  const actions = createToastStore().getState();
  const callbacks = { onAction: jest.fn(), onExpire: jest.fn() };
  actions.showToast({ message: 'Putt deleted', actionLabel: 'Undo', ...callbacks });
  return { ...actions, ...callbacks };
}

describe('toastStore', () => {
  it('expires a toast that another replaces', () => {
    const { showToast, onExpire } = showUndoToast();

    showToast({ message: 'Saved' });

    expect(onExpire).toHaveBeenCalledTimes(1);
  });

  it('does not expire a toast whose action ran', () => {
    const { runToastAction, expireToast, onAction, onExpire } = showUndoToast();

    runToastAction();
    expireToast();

    expect(onAction).toHaveBeenCalledTimes(1);
    expect(onExpire).not.toHaveBeenCalled();
  });
});
