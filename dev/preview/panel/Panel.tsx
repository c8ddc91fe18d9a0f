import {lightFormat} from 'date-fns/lightFormat';
import {type JSX, useEffect, useReducer, useSyncExternalStore} from 'react';
import {toCalendarDate} from '../../../domain/calendarDate';
import {getSampleRecords} from '../../samples/sampleData';
import type {PreviewControls} from '../controls';
import {chooseFiles} from '../services/pickers';
import {CHOICES, containsValues} from './choices';

async function eraseBrowserStorage(): Promise<void> {
  localStorage.clear();
  // Each deletion completes once the reload closes the app's connections.
  for (const {name} of await indexedDB.databases()) {
    indexedDB.deleteDatabase(name as string);
  }
  location.reload();
}

export function Panel({controls}: {controls: PreviewControls}): JSX.Element {
  const {settings, updateSettings, services} = controls;
  const {appState, billing, clock, notifications} = services;
  const values = useSyncExternalStore(settings.subscribe, settings.get);
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => notifications.addScheduleListener(rerender), [notifications]);
  const reminders = notifications.getScheduled();

  const loadSampleData = (): void => {
    settings.update({
      pendingRecords: getSampleRecords(toCalendarDate(clock.now())),
    });
    location.reload();
  };

  const chooseCameraFile = async (): Promise<void> => {
    const [file] = await chooseFiles('image/*', false);
    if (file) {
      await controls.setCameraFile(new Uint8Array(await file.arrayBuffer()));
    }
  };

  const lapsePlan = (): void => {
    billing.lapsePlan();
    appState.setStatus('active');
  };

  return (
    <aside className="panel">
      <h2>Móvil simulado</h2>
      <p>La tecla Esc es el botón Atrás de Android.</p>
      <button onClick={loadSampleData}>Cargar datos de ejemplo</button>
      <button onClick={eraseBrowserStorage}>Borrar todo y reinstalar</button>
      <label>
        Fecha (vacía: hoy)
        <input
          type="datetime-local"
          defaultValue={values.now ?? ''}
          onChange={({target}) => updateSettings({now: target.value || null})}
        />
      </label>
      {CHOICES.map(({label, options}) => (
        <label key={label}>
          {label}
          <select
            value={Object.keys(options).find(name =>
              containsValues(values, options[name]),
            )}
            onChange={({target}) => updateSettings(options[target.value])}>
            {Object.keys(options).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={chooseCameraFile}>Elegir imagen para la cámara…</button>
      <button onClick={lapsePlan}>Dar por vencida la suscripción</button>
      <h2>Avisos programados</h2>
      {reminders.length === 0 && <p>Ninguno.</p>}
      {reminders.map(({id, title, body, fireAt, documentId}) => (
        <button
          key={id}
          title={body}
          onClick={() => notifications.pressNotification(documentId)}>
          {lightFormat(fireAt, 'dd/MM/yyyy HH:mm')} · {title}
        </button>
      ))}
    </aside>
  );
}
