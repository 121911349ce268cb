export default `
alter table lots add is_listed boolean not null default true;
`;
