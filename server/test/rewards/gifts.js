export const issueCard = (owner, details) =>
  owner.post('C/gift-cards', {
    kind: 'digital',
    initialCents: 2500,
    ...details,
  });

export const issueBatch = (owner, details) =>
  owner.post('C/gift-card-batches', {
    name: 'Spring fair',
    count: 3,
    initialCents: 2500,
    startsInactive: true,
    ...details,
  });

/** Redeems a code for a story's customer, and gives `{status, body}`. */
export const redeem = ({ owner, customer }, code) =>
  owner.try.post('C/gift-cards/redeem', { code, customerId: customer.id });
