export default `
create table tickets (
  id uuid primary key,
  ticket_code text collate "C" not null unique,
  lot_id text not null references lots,
  issuer_facility text not null,
  issuer_facility_en text,
  user_id uuid references users,
  value_minutes integer check (value_minutes > 0),
  value_yen integer check (value_yen > 0),
  valid_until date not null,
  app_usable boolean not null,
  status text not null check (status in ('unused', 'applied', 'used')),
  payment_id uuid references payments,
  check ((value_minutes is null) <> (value_yen is null)),
  check (status <> 'unused' or payment_id is null),
  check (status <> 'applied' or payment_id is not null)
);
create index on tickets (user_id, valid_until) where user_id is not null;
create index on tickets (payment_id) where payment_id is not null;

create table points_entries (
  id uuid primary key,
  user_id uuid not null references users,
  delta integer not null check (delta <> 0 and (delta < 0) = (reason = 'refund')),
  reason text not null check (reason in ('parking', 'shop', 'reservation', 'facility', 'refund')),
  at timestamptz not null,
  source_name text not null,
  source_name_en text,
  payment_id uuid references payments
);
create unique index one_points_entry_per_payment_and_reason on points_entries (payment_id, reason)
  where payment_id is not null;
create index on points_entries (user_id, at, id) include (delta);

create table member_scans (
  lot_id text not null references lots,
  transaction_id text not null,
  user_id uuid not null references users,
  amount_yen integer not null check (amount_yen >= 0),
  scanned_at timestamptz not null,
  primary key (lot_id, transaction_id)
);
create index on member_scans (user_id);

create table token_series (
  id uuid primary key,
  user_id uuid not null references users,
  auth_session_id uuid not null,
  token_seed text not null,
  latest_valid_from timestamptz not null,
  method_id uuid,
  ticket_ids jsonb not null,
  payment_id uuid references payments,
  last_rejection jsonb,
  ended_at timestamptz
);
create unique index one_open_series_per_user on token_series (user_id) where ended_at is null;

create table qr_tokens (
  token_hash text collate "C" primary key,
  user_id uuid not null,
  purpose text not null check (purpose in ('machinePay', 'memberCard')),
  series_id uuid,
  position jsonb,
  valid_from timestamptz not null,
  expires_at timestamptz not null,
  check ((series_id is not null) = (purpose = 'machinePay'))
);
create index on qr_tokens (user_id);
`;
