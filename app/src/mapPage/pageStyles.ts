import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii } from '../theme';
import {
  PIN_METRICS,
  POSITION_DOT_SIZE,
  STATION_METRICS,
} from './markerMetrics';

export const PAGE_STYLES = `
html, body, #map { height: 100%; margin: 0; background: ${colors.mapBackground}; }
.marker {
  position: absolute; display: flex; align-items: center; justify-content: center; box-sizing: border-box;
  transform: translate(-50%, -50%); white-space: nowrap; -webkit-user-select: none; user-select: none;
}
.pin {
  width: var(--width); height: ${MIN_TOUCH_SIZE}px; min-width: ${MIN_TOUCH_SIZE}px; padding: 0; border: 0; background: none;
  color: ${colors.onAccent}; font: bold ${PIN_METRICS.fontSize}px system-ui, sans-serif;
}
.pin:active { opacity: ${PRESSED_OPACITY}; }
.pin::before, .pin::after { content: ''; position: absolute; z-index: -1; background: var(--color); }
.pin::before { width: var(--width); height: ${PIN_METRICS.height}px; border-radius: ${radii.round}px; }
.pin::after { width: 10px; height: 10px; transform: translateY(calc(var(--offset) * -0.66)) rotate(45deg); }
.pin svg { width: ${PIN_METRICS.iconSize}px; }
.station {
  gap: 2px; height: ${STATION_METRICS.height}px; padding: 0 ${STATION_METRICS.padding}px; border-radius: ${radii.chip}px;
  background: ${colors.mapGrid}; color: ${colors.text}; font: ${STATION_METRICS.fontSize}px system-ui, sans-serif;
}
.station svg { width: ${STATION_METRICS.iconSize}px; }
.user, .destination {
  width: ${POSITION_DOT_SIZE}px; height: ${POSITION_DOT_SIZE}px; border: 3px solid ${colors.text}; pointer-events: none;
}
.user { border-radius: 50%; background: ${colors.accent}; }
.destination { border-width: 5px; background: ${colors.onAccent}; }
svg { flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
`;
