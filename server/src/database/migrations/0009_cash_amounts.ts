/** Each cash report keeps its own amount. Earlier reports take it from the parking session that they paid. */
export default `
alter table machine_events add gross_yen integer check (gross_yen >= 0);

update machine_events set gross_yen = fee_yen from parking_sessions
where kind = 'cash'
  and (parking_sessions.lot_id, parking_sessions.stall_no) = (machine_events.lot_id, machine_events.stall_no)
  and exit_deadline = occurred_at + interval '15 minutes';
`;
