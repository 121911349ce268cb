/** End-to-end tests pass their own server in the api query parameter. */
export const API_URL: string =
  new URLSearchParams(window.location.search).get('api') ??
  import.meta.env.VITE_API_URL;
