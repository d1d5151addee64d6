import {useEffect, useReducer, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {STORE_BEHAVIOURS} from '../test/standIns/billing';
import {controls} from './controls';

const LANGUAGE_TAGS =
  'en-US en-GB af-ZA es-ES es-MX fr-FR de-DE de-CH pt-BR pt-PT ja-JP'.split(
    ' ',
  );
const COUNTRIES = 'US GB ZA ES MX FR DE CH BR PT JP BH'.split(' ');
const SHARE_OUTCOMES = ['shared', 'cancelled', 'unknown', 'fail'];

const Desk = () => {
  const [, refresh] = useReducer(count => count + 1, 0);
  const [frame, setFrame] = useState({query: location.search, key: 0});
  const launch = query => setFrame({query, key: frame.key + 1});

  useEffect(() => {
    history.replaceState(null, '', '/');
    window.addEventListener('storage', refresh);
    return () => window.removeEventListener('storage', refresh);
  }, []);

  const set = (name, value) => {
    controls[name] = value;
    refresh();
  };
  const choice = (name, label, options) => (
    <label>
      {label}
      <select
        value={controls[name]}
        onChange={event => set(name, event.target.value)}>
        {options.map(option => (
          <option key={option} value={option}>
            {option || 'automatic'}
          </option>
        ))}
      </select>
    </label>
  );
  const tick = (name, label) => (
    <label className="tick">
      <input
        type="checkbox"
        checked={controls[name]}
        onChange={event => set(name, event.target.checked)}
      />
      {label}
    </label>
  );

  return (
    <main className="desk">
      <iframe key={frame.key} title="Phone" src={`/${frame.query}`} />
      <aside>
        <h1>Quotebelt preview</h1>
        {choice('language', 'Device language', ['', ...LANGUAGE_TAGS])}
        {choice('country', 'Device region', ['', ...COUNTRIES])}
        {choice('behaviour', 'The store’s behaviour', STORE_BEHAVIOURS)}
        {choice('shareOutcome', 'The share sheet’s outcome', SHARE_OUTCOMES)}
        {tick('owned', 'The store account owns Pro')}
        {tick('doubleText', 'Double text size, after a relaunch')}
        {tick('denyPhotos', 'Deny photo access')}
        {tick('failNextWrite', 'Fail the next write')}
        <button onClick={() => launch('?sample')}>Load sample data</button>
        <button onClick={() => launch('')}>Relaunch the app</button>
        <button onClick={() => launch('?reset')}>Reset</button>
      </aside>
    </main>
  );
};

createRoot(document.getElementById('root')).render(<Desk />);
