export default `
create table gazetteer_keys (
  search_key text collate "C" not null,
  entry_id text collate "C" not null,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  primary key (search_key, entry_id)
);
`;
