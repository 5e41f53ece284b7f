/** The controls beside the phone frame: they operate the fakes, and show speech and shares. */

import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import { createSampleHistory } from '../sampleHistory';
import { seedRecords } from '../storedRecords';
import ActionButtons from './ActionButtons';
import CameraControls from './CameraControls';
import ChoiceControl from './ChoiceControl';
import GolferControls from './GolferControls';

async function addSampleHistory(services) {
  // A new seed gives new ids, which the server requires of each account's records.
  await seedRecords(services, createSampleHistory({ seed: Date.now() }));
  window.location.reload();
}

function reinstallApp() {
  localStorage.clear();
  window.location.reload();
}

function ControlPanel({ services, outputStore }) {
  const { billing, camera, files, keyValueStorage, locale, network } = services;
  const { utterance, share } = useStore(outputStore);

  return (
    <>
      <GolferControls controls={camera.controls} />
      <CameraControls controls={camera.controls} />
      <fieldset>
        <legend>Phone</legend>
        <ChoiceControl
          label="Connection"
          options={{ 'Wi-Fi': 'wifi', Cellular: 'cellular', Offline: 'none' }}
          onChange={network.controls.setConnectionType}
        />
        <ChoiceControl
          label="Free storage"
          options={{ '20 GB': 20e9, '150 MB': 150e6 }}
          onChange={files.controls.setFreeBytes}
        />
        <ChoiceControl
          label="Saving"
          options={{ Succeeds: false, Fails: true }}
          onChange={keyValueStorage.controls.setWritesFailing}
        />
        <ChoiceControl
          label="Region"
          options={{ Korea: 'KR', 'United States': 'US' }}
          onChange={region => locale.controls.updateLocale({ region })}
        />
      </fieldset>
      <fieldset>
        <legend>Data</legend>
        <ActionButtons
          actions={{
            'Add sample history': () => addSampleHistory(services),
            'Reinstall app': reinstallApp,
          }}
        />
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        <ChoiceControl
          label="Purchase"
          options={{ Granted: 'grant', Refused: 'refuse', Unreachable: 'unreachable' }}
          onChange={billing.controls.setOutcome}
        />
        <ActionButtons actions={{ 'Expire subscription': billing.controls.expireEntitlement }} />
      </fieldset>
      <fieldset>
        <legend>Output</legend>
        <p>Spoken: {utterance?.text ?? 'nothing yet'}</p>
        <p>Shared: {share ? share.message : 'nothing yet'}</p>
        {share && (
          <a
            download={share.fileName}
            href={share.uri ?? `data:${share.mimeType},${encodeURIComponent(share.text)}`}
          >
            {share.fileName}
          </a>
        )}
      </fieldset>
    </>
  );
}

ControlPanel.propTypes = {
  services: PropTypes.object.isRequired,
  outputStore: PropTypes.object.isRequired,
};

export default ControlPanel;
