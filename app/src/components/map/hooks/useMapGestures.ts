import { useRef, useState } from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';
import type { MapCamera } from '../../../mapPage/protocol';
import { moveCamera } from '../utils/camera';
import type { Point, Size } from '../utils/projection';

/** A touch that starts on a pin becomes a drag beyond this distance. */
const DRAG_THRESHOLD_PX = 8;

/** x and y are the midpoint of the first two touches; spreadPx is their distance, and 0 for a single touch. */
interface TouchState extends Point {
  spreadPx: number;
  touchCount: number;
}

function getTouchState({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spreadPx: Math.hypot(
      first.pageX - second.pageX,
      first.pageY - second.pageY
    ),
    touchCount: nativeEvent.touches.length,
  };
}

/** Pan and pinch for a view whose top left corner is the window's. onGestureEnd receives the final camera. */
export function useMapGestures(
  camera: MapCamera,
  size: Size,
  onGestureEnd: (camera: MapCamera) => void
): { gestureCamera: MapCamera | null; handlers: GestureResponderHandlers } {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  // Several touch events can arrive between two renders.
  const latestCamera = useRef<MapCamera | null>(null);
  const latestTouch = useRef({ x: 0, y: 0, spreadPx: 0, touchCount: 0 });

  function updateCamera(nextCamera: MapCamera | null): void {
    latestCamera.current = nextCamera;
    setGestureCamera(nextCamera);
  }

  function endGesture(): void {
    if (latestCamera.current) {
      onGestureEnd(latestCamera.current);
      updateCamera(null);
    }
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponderCapture(event) {
      latestTouch.current = getTouchState(event);
      return latestTouch.current.touchCount > 1;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture(event) {
      const { x, y } = getTouchState(event);
      return (
        Math.hypot(x - latestTouch.current.x, y - latestTouch.current.y) >
        DRAG_THRESHOLD_PX
      );
    },
    onResponderMove(event) {
      const previous = latestTouch.current;
      const next = getTouchState(event);
      latestTouch.current = next;
      if (previous.touchCount === next.touchCount) {
        const scale =
          previous.spreadPx > 0 && next.spreadPx > 0
            ? next.spreadPx / previous.spreadPx
            : 1;
        updateCamera(
          moveCamera(
            latestCamera.current ?? camera,
            size,
            previous,
            next,
            scale
          )
        );
      }
    },
    onResponderRelease: endGesture,
    onResponderTerminate: endGesture,
    onResponderTerminationRequest: () => false,
  };
  return { gestureCamera, handlers };
}
