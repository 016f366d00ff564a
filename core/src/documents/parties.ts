export interface Party {
  name: string;
  address: string | null;
  email: string | null;
  phone: string | null;
  taxNumber: string | null;
}

/** The details that a document prints. Sending freezes them. */
export interface Parties {
  seller: Party & { bankDetails: string | null };
  buyer: Party;
}

function toParty({ name, address, email, phone, taxNumber }: Party): Party {
  return { name, address, email, phone, taxNumber };
}

export function copyParties(business: Parties['seller'], client: Party): Parties {
  return {
    seller: { ...toParty(business), bankDetails: business.bankDetails },
    buyer: toParty(client),
  };
}
