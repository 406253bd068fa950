/** Returns the sign-in or invitation code in the latest email to `address`. */
export async function readEmailedCode(server, address) {
  const emails = await server.listEmails(address);
  return emails.at(-1).text.match(/code is (\w+)/)[1];
}
