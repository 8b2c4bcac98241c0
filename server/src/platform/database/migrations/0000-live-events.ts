/** socket.io's PostgreSQL adapter passes events over 8 KB through this table. */
export const liveEvents = `
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;
