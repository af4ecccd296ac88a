/** One person may have several records: another home, or a second sign-up. */

const detailsOf = ({ id, email, phone }) => ({
  id: id ?? null,
  email: email ?? null,
  phone: phone ?? null,
});

/** Whether a referral has already paid out for this person or this home. */
export async function wasRewarded(ctx, person) {
  const found = await ctx.sql(
    `SELECT referrals.id FROM customers
     JOIN referrals
       ON referrals.company_id = $companyId AND referee_id = customers.id
     WHERE customers.company_id = $companyId AND referrals.status = 'rewarded'
       AND (customers.id = $id OR email = $email OR phone = $phone
         OR address_key = $addressKey)
     LIMIT 1`,
    { ...detailsOf(person), addressKey: person.addressKey || null },
  );

  return found.length > 0;
}

/** Whether they have paid before, here or in the system they were moved from. */
export async function wasCustomer(ctx, person) {
  const found = await ctx.sql(
    `SELECT id FROM customers
     WHERE company_id = $companyId
       AND (id = $id OR email = $email OR phone = $phone)
       AND (
         origin = 'import' AND status NOT IN ('lead', 'waitlist')
         OR EXISTS (
           SELECT FROM invoices
           WHERE company_id = $companyId AND customer_id = customers.id
             AND paid_date IS NOT NULL
         )
       )
     LIMIT 1`,
    detailsOf(person),
  );

  return found.length > 0;
}
