import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { parsePageMessage } from '../../../../mapPage/parsePageMessage';
import {
  APP_MESSAGE_PREFIX,
  type AppMessage,
  type MapCamera,
} from '../../../../mapPage/protocol';
import { useServices } from '../../../../providers/ServicesContext';
import type {
  WebPageHandle,
  WebPageSource,
} from '../../../../services/NativeViews';
import { classifyPageUrl } from '../../utils/classifyPageUrl';
import { PinView, type MapCanvasProps } from './PinView';

const READY_TIMEOUT_MS = 15_000;

function sendToPage(page: WebPageHandle | null, message: AppMessage): void {
  page?.postMessage(APP_MESSAGE_PREFIX + JSON.stringify(message));
}

interface Props extends MapCanvasProps {
  source: WebPageSource;
  onFailure(): void;
}

/** Drives the map page through its protocol. The pin view covers the page until it is ready. */
export function MapPageView({
  source,
  onFailure,
  ...canvasProps
}: Props): ReactNode {
  const { camera, scene, onViewportChange, onPinPress } = canvasProps;
  const { t } = useTranslation();
  const { views, linkHandler } = useServices();
  const pageRef = useRef<WebPageHandle>(null);
  // Sending a reported camera back would interrupt the user's next gesture.
  const reportedCamera = useRef<MapCamera | null>(null);
  const cameraVersion = useRef(0);
  // A page that reloads reports ready again, and needs the whole state.
  const [readyCount, setReadyCount] = useState(0);
  const isAwaitingPage = useIsScreenActive() && readyCount === 0;

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (!isAwaitingPage) {
      return undefined;
    }
    const timer = setTimeout(() => reportFailure(), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingPage]);

  useEffect(() => {
    if (readyCount > 0 && camera !== reportedCamera.current) {
      sendToPage(pageRef.current, {
        type: 'setCamera',
        camera,
        cameraVersion: ++cameraVersion.current,
      });
    }
  }, [readyCount, camera]);
  useEffect(() => {
    if (readyCount > 0) {
      sendToPage(pageRef.current, { type: 'setScene', scene });
    }
  }, [readyCount, scene]);

  function handleMessage(text: string): void {
    const message = parsePageMessage(text);
    switch (message?.type) {
      case 'ready':
        reportedCamera.current = null;
        setReadyCount((count) => count + 1);
        break;
      case 'error':
        onFailure();
        break;
      case 'viewportChanged':
        // A report that predates the last setCamera would undo it.
        if (message.cameraVersion === cameraVersion.current) {
          reportedCamera.current = message.viewport.camera;
          onViewportChange(message.viewport);
        }
        break;
      case 'pinPressed':
        onPinPress(message.pinId);
    }
  }

  function shouldLoadUrl(url: string): boolean {
    const urlKind = classifyPageUrl(url, source);
    if (urlKind === 'providerLink') {
      // Without a browser there is nothing to offer in the link's place.
      linkHandler.openUrl(url).catch(() => null);
    }
    return urlKind === 'page';
  }

  return (
    <>
      <views.WebPageView
        ref={pageRef}
        source={source}
        label={t('common.tabs.Map')}
        onMessage={handleMessage}
        shouldLoadUrl={shouldLoadUrl}
        onLoadError={onFailure}
      />
      {readyCount === 0 && <PinView {...canvasProps} />}
    </>
  );
}
