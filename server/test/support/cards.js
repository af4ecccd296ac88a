import {
  APPROVED_CARD,
  DECLINED_CARD,
} from '@curbloop/dev/stand-ins/card-page';

/** Types a card into the processor's page. Gives the address it leads back to. */
export async function enterCard({ url }, { declines, expiry = '12/34' } = {}) {
  const number = declines ? DECLINED_CARD : APPROVED_CARD;

  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ number, expiry }),
    redirect: 'manual',
  });

  return response.headers.get('Location');
}

/** Puts a card on file, as the office or that customer. Gives their wallet. */
export async function giveCard(client, customer, card) {
  const setup = await client.post(`C/customers/${customer.id}/card-setups`);

  await enterCard(setup, card);

  return client.put(`C/customers/${customer.id}/card`, {
    cardSetupId: setup.id,
  });
}
