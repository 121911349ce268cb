/** One normalised spelling of a gazetteer entry. */
export interface GazetteerKeyRow {
  searchKey: string;
  entryId: string;
  name: string;
  lat: number;
  lng: number;
}
