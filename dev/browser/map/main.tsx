import { createRoot } from 'react-dom/client';
import { FakeMapPage } from './FakeMapPage';

window.ReactNativeWebView = {
  postMessage: (message) => window.parent.postMessage({ message }),
};
createRoot(document.getElementById('root')!).render(<FakeMapPage />);
