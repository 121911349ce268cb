/** The stand-in or Yandex page. */
export function getMapPage(phone) {
  return phone.page.frameLocator(
    `iframe[title="${phone.t('common.tabs.Map')}"]`
  );
}

export function getPagePin(phone, name) {
  return getMapPage(phone).getByRole('button', { name });
}

/** A pin of the app's own tile-free view. */
export function getFallbackPin(phone, name) {
  return phone.page.getByTestId('map-canvas').getByRole('button', { name });
}

/** Every row shows a distance. */
export function getListRows(phone) {
  return phone.page
    .getByTestId('lot-list')
    .getByRole('button', { name: /\d\sk?m/ });
}

export async function openMap(phone, options = {}) {
  await phone.launch(options);
  await (options.user
    ? phone.openTab('Map')
    : phone.press(phone.t('auth.browseMap')));
}

export function typeSearchText(phone, text) {
  return phone.getField(phone.t('map.search.placeholder')).fill(text);
}
