/** Returns the code in groups of four characters, such as ABCD-1234-EFGH. */
export function formatTicketCode(ticketCode: string): string {
  return ticketCode.replace(/(.{4})(?=.)/g, '$1-');
}
