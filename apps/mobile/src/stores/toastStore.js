/** The toast on screen, of which there is at most one. */

import { createStore } from 'zustand';

/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {'success' | 'error' | 'info'} [tone]
 * @property {string} [actionLabel]
 * @property {() => void} [onAction]
 * @property {() => void} [onExpire] Called when the toast times out or is replaced, and never
 *   after `onAction`. A deletion with Undo is carried out here.
 */

export default function createToastStore() {
  let toastCount = 0;

  return createStore((set, get) => ({
    toast: null,

    /** @param {Toast} toast */
    showToast(toast) {
      get().expireToast();
      toastCount += 1;
      set({ toast: { tone: 'success', ...toast, id: toastCount } });
    },

    expireToast() {
      const { toast } = get();
      set({ toast: null });
      toast?.onExpire?.();
    },

    runToastAction() {
      const { toast } = get();
      set({ toast: null });
      toast?.onAction();
    },
  }));
}
