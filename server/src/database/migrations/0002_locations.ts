export default `
create table lots (
  id text primary key,
  name text not null,
  name_en text,
  name_kana text,
  address text,
  address_en text,
  type text not null check (type in ('hourly', 'reservable', 'partner', 'carshare')),
  lat double precision not null,
  lng double precision not null,
  capacity integer check (capacity > 0),
  available integer check (available >= 0),
  has_machine_events boolean not null,
  app_payable boolean not null,
  reservable boolean not null,
  reservable_stall_nos jsonb not null,
  fee_rules jsonb not null,
  session_fee_cap jsonb,
  grace_minutes integer,
  earns_points boolean not null,
  ticket_offers jsonb not null,
  version integer not null,
  change_no double precision,
  updated_at timestamptz not null
);
create index on lots (change_no, id);
create index on lots (name);
create index on lots (type, has_machine_events, id);

-- change_no is an integer. double precision is exact up to 2^53 and, unlike bigint, is read as a number.
create table change_counters (
  id text primary key,
  change_no double precision not null
);

create table shops (
  id text primary key,
  name text not null,
  name_en text,
  address text,
  address_en text
);

create table benefits (
  id text primary key,
  lot_id text references lots,
  name text not null,
  name_en text,
  description text,
  description_en text
);
create index on benefits (lot_id);

create table api_keys (
  id uuid primary key,
  key_hash text collate "C" not null unique,
  role text not null check (role in ('machine', 'facility', 'shop', 'admin')),
  lot_id text references lots,
  shop_id text references shops,
  created_at timestamptz not null,
  revoked_at timestamptz,
  check ((lot_id is not null) = (role in ('machine', 'facility'))),
  check ((shop_id is not null) = (role = 'shop'))
);
`;
