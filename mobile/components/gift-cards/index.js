export { BatchCard } from './BatchCard';
export { BatchSheet } from './BatchSheet';
export { GiftCardFace } from './GiftCardFace';
export { GiftCardHistory } from './GiftCardHistory';
export { GiftCardRow, GiftCardStatus, holderOf } from './GiftCardRow';
export { IssueSheet } from './IssueSheet';
export { ResendSheet } from './ResendSheet';
