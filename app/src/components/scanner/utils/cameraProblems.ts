import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';

export const CAMERA_PROBLEMS = {
  undetermined: {
    icon: CameraIcon,
    tone: 'accent',
    actionKey: 'scanner.allow',
  },
  denied: {
    icon: CameraOff,
    tone: 'warning',
    actionKey: 'common.openSettings',
  },
  unavailable: { icon: CameraOff, tone: 'warning', actionKey: 'common.retry' },
} as const;
