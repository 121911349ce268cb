/** Sizes in px, shared by the layout, the pin view and the Yandex page. */
export const PIN_METRICS = {
  height: 30,
  fontSize: 13,
  padding: 8,
  iconSize: 18,
  tailLength: 6,
};
export const STATION_METRICS = {
  height: 20,
  fontSize: 12,
  padding: 4,
  iconSize: 14,
};
export const POSITION_DOT_SIZE = 18;
