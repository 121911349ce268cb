export default `
create table users (
  id uuid primary key,
  phone text unique,
  phone_verified_at timestamptz not null,
  tier text not null check (tier in ('light', 'full')),
  member_no text unique,
  nickname text,
  name text,
  email text,
  birth_date date,
  created_at timestamptz not null,
  deleted_at timestamptz,
  anonymised_at timestamptz,
  check ((phone is null) = (deleted_at is not null))
);
create index on users (deleted_at) where deleted_at is not null and anonymised_at is null;

create table auth_sessions (
  id uuid primary key,
  token_hash text collate "C" not null unique,
  user_id uuid not null references users,
  tier text not null check (tier in ('light', 'full')),
  installation_id text not null,
  expires_at timestamptz not null
);
create index on auth_sessions (user_id);
create index on auth_sessions (expires_at);

create table installations (
  user_id uuid not null references users,
  installation_id text not null,
  device jsonb not null,
  last_sign_in_at timestamptz not null,
  primary key (user_id, installation_id)
);

create table sms_codes (
  phone_hash text collate "C" primary key,
  code_hash text not null,
  attempt_count integer not null,
  resend_at timestamptz not null,
  expires_at timestamptz not null
);

create table sms_counters (
  date date not null,
  subject text collate "C" not null,
  message_count integer not null,
  primary key (date, subject)
);
`;
