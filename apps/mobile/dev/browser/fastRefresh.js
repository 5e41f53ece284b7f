/** Connects Metro's Fast Refresh. It must be evaluated before React DOM. */

import HMRClient from 'metro-runtime/src/modules/HMRClient';
import RefreshRuntime from 'react-refresh/runtime';

RefreshRuntime.injectIntoGlobalHook(window);
Object.assign(window, {
  __ReactRefresh: { ...RefreshRuntime, performFullRefresh: () => window.location.reload() },
});

const entryPoints = [document.currentScript.src];
const client = new HMRClient(`ws://${window.location.host}/hot`);
client.on('error', error => console.error(error.message));
client.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
client.enable();
