import type { Feature } from '../../types/Feature';
import { LinkListener } from './components/LinkListener';
import { ScanCodeScreen } from './ScanCodeScreen';

export { CameraNotice } from './components/CameraNotice';
export { Viewfinder } from './components/Viewfinder';
export { useCamera } from './hooks/useCamera';

export const scannerFeature: Feature = {
  screens: [
    { name: 'ScanCode', component: ScanCodeScreen, requiredTier: 'light' },
  ],
  BackgroundTask: LinkListener,
};
