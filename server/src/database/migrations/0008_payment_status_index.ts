/** For the operator's list of payments by status, which otherwise reads every payment to find a rare one. */
export default `
create index on payments (status, created_at, id);
`;
