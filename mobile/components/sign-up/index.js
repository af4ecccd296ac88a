export { CardOutcome, PaymentNote } from './CardNote';
export { CodeNotes } from './CodeNotes';
export { CompanyIntro } from './CompanyIntro';
export { ContactCard } from './ContactCard';
export { EmailProofSheet } from './EmailProofSheet';
export { Bill, OrderSummary } from './OrderSummary';
export { PlanChoice } from './PlanChoice';
export { ReferralInvite } from './ReferralInvite';
export { StepPage } from './StepPage';
