export {
  useCloseTicket,
  useOpenTicket,
  useReplyToTicket,
  useSupport,
  useTicket,
  useTickets,
} from './useTickets';
