/** The signed-in user. */

import { createStore } from 'zustand';
import { loadAccountState, SIGNED_OUT_STATE } from '../services/account/accountStorage';

export default function createAccountStore({ keyValueStorage }) {
  return createStore(set => ({
    ...SIGNED_OUT_STATE,
    loadAccount: async () => set(await loadAccountState(keyValueStorage)),
  }));
}
