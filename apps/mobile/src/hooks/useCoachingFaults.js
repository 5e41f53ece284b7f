import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';

/**
 * Returns the account's last fetched faults, costliest first, without waiting for the network.
 * A guest has none.
 * @returns {import('../services/api/schema').components['schemas']['Fault'][]}
 */
export default function useCoachingFaults() {
  return useStore(useStores().coaching, coaching => coaching.faults);
}
