import { createRoot } from 'react-dom/client';
import { createPhone } from './phone/createPhone';
import { installApp } from './phone/installApp';
import { PhoneDisplay } from './phone/PhoneDisplay';
import { freshPhone } from './phone/state';
import { Controls } from './preview/Controls';

const KEY = 'veranda-preview';

const phone = createPhone({
  ...freshPhone(),
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
  dialog: null,
  inSystemSettings: false,
  utcOffsetMinutes: -new Date().getTimezoneOffset(),
});
addEventListener('pagehide', () =>
  localStorage.setItem(KEY, JSON.stringify(phone.getState())),
);

createRoot(document.getElementById('root')!).render(
  <>
    <main aria-label="Phone">
      <PhoneDisplay phone={phone} app={installApp(phone)} />
    </main>
    <Controls phone={phone} />
  </>,
);
