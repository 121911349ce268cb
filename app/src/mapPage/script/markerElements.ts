import type { MapLabel, MapPin } from '../protocol';

/** Lucide's ticket, car and train-front icons, each joined into one path. */
const ICON_PATHS = {
  ticket:
    'M2 9a3 3 0 0 1 0 6v2a2 2 0 0 0 2 2h16a2 2 0 0 0 2-2v-2a3 3 0 0 1 0-6V7a2 2 0 0 0-2-2H4a2 2 0 0 0-2 2ZM13 5v2M13 17v2M13 11v2',
  car: 'M19 17h2c.6 0 1-.4 1-1v-3c0-.9-.7-1.7-1.5-1.9C18.7 10.6 16 10 16 10s-1.3-1.4-2.2-2.3c-.5-.4-1.1-.7-1.8-.7H5c-.6 0-1.1.4-1.4.9l-1.4 2.9A3.7 3.7 0 0 0 2 12v4c0 .6.4 1 1 1h2a2 2 0 0 0 4 0a2 2 0 0 0-4 0M9 17h6a2 2 0 0 0 4 0a2 2 0 0 0-4 0',
  train:
    'M8 3.1V7a4 4 0 0 0 8 0V3.1M9 15l-1-1M15 15l1-1M9 19c-2.8 0-5-2.2-5-5v-4a8 8 0 0 1 16 0v4c0 2.8-2.2 5-5 5ZM8 19l-2 3M16 19l2 3',
};
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

function createIcon(name: keyof typeof ICON_PATHS): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon
    .appendChild(document.createElementNS(SVG_NAMESPACE, 'path'))
    .setAttribute('d', ICON_PATHS[name]);
  return icon;
}

export function createMarkerElement(
  className: 'pin' | 'station' | 'user' | 'destination'
): HTMLElement {
  const element = document.createElement(
    className === 'pin' ? 'button' : 'div'
  );
  element.classList.add('marker', className);
  return element;
}

function createLabelElement(
  className: 'pin' | 'station',
  label: MapLabel,
  iconName: keyof typeof ICON_PATHS | null
): HTMLElement {
  const element = createMarkerElement(className);
  element.textContent = label.text;
  element.style.top = `${label.offsetYPx}px`;
  if (iconName) {
    element.prepend(createIcon(iconName));
  }
  return element;
}

export function createStationElement(station: MapLabel): HTMLElement {
  return createLabelElement('station', station, 'train');
}

export function createPinElement(
  pin: MapPin,
  onPress: () => void
): HTMLElement {
  const element = createLabelElement('pin', pin, pin.icon);
  element.setAttribute('aria-label', pin.accessibilityLabel);
  element.style.setProperty('--color', pin.color);
  element.style.setProperty('--width', `${pin.widthPx}px`);
  element.style.setProperty('--offset', `${pin.offsetYPx}px`);
  element.addEventListener('click', onPress);
  return element;
}
