export default `
create table gazetteer_entries (
  id text collate "C" primary key,
  kind text collate "C" not null check (kind in ('station', 'municipality', 'town', 'lot')),
  name text not null,
  name_en text,
  region text,
  region_en text,
  prefecture_code smallint,
  lat double precision not null,
  lng double precision not null,
  lot_id text references lots,
  search_keys jsonb not null
);
create index on gazetteer_entries (kind, lat, lng);

create table gazetteer_keys (
  entry_id text collate "C" not null,
  search_key text collate "C" not null,
  kind text collate "C" not null,
  prefecture_code smallint,
  lat double precision not null,
  lng double precision not null,
  primary key (entry_id, search_key)
);
create index on gazetteer_keys (kind, search_key, prefecture_code, lat, lng);
`;
