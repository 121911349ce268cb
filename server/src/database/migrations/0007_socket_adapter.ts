/** The table in which @socket.io/postgres-adapter passes messages that exceed the NOTIFY limit. */
export default `
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
`;
