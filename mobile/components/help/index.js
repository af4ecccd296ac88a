export { AnswerRow } from './AnswerRow';
export { TicketCard } from './TicketCard';
export { TicketStatus } from './TicketStatus';
