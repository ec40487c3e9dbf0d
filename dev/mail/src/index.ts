export { type MailFault, MailServer, type ReceivedEmail } from './mail-server.ts';
