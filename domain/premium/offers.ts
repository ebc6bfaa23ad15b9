import type { Entitlement, Product } from '@/types/entitlement';

export interface Offer {
  product: Product;
  /** The store's own text, in the account's currency and language. */
  priceText: string;
  /** The same price as a number, used only to compare offers. */
  price: number;
}

export const PRODUCT_WORDS = {
  monthly: { name: 'Monthly', rhythm: 'Renews every month', unit: 'per month', each: 'a month' },
  annual: { name: 'Annual', rhythm: 'Renews every year', unit: 'per year', each: 'a year' },
  lifetime: { name: 'Lifetime', rhythm: 'Pay once, keep it', unit: 'one time', each: 'once' },
} as const;

const PRODUCTS = ['monthly', 'annual', 'lifetime'] as const;

/** Whether a purchase of `product` has gone through. A switch of plan counts before it starts. */
export function holds(entitlement: Entitlement, product: Product): boolean {
  return entitlement.premium && (entitlement.product === 'lifetime' || nextCharge(entitlement) === product);
}

/** The plan that the store will charge for next, if any. */
export function nextCharge({ premium, product, willRenew, renewsAs }: Entitlement): Product | null {
  if (product === 'lifetime') return renewsAs ?? null;
  return premium && willRenew !== false ? (renewsAs ?? product) : null;
}

export function samePlan(a: Entitlement, b: Entitlement): boolean {
  return a.premium === b.premium && a.product === b.product && nextCharge(a) === nextCharge(b);
}

/** What is worth buying. An owner whose plan is not known is offered nothing, so that nobody pays twice. */
export function productsFor(entitlement: Entitlement): Product[] {
  const { premium, product } = entitlement;
  if (premium && (product === 'lifetime' || product === null)) return [];
  return PRODUCTS.filter((each) => each !== nextCharge(entitlement));
}

/** In the order of `products`. A store may list its own in any order, and leave some out. */
export function offersOf(products: readonly Product[], offers: readonly Offer[]): Offer[] {
  return products.flatMap((product) => offers.find((offer) => offer.product === product) ?? []);
}

/** What the purchase button buys. Someone new starts on annual; an owner is steered to nothing. */
export function chosenOffer(
  offers: readonly Offer[],
  choice: Product | undefined,
  entitlement: Entitlement,
): Offer | undefined {
  const open = offersOf(productsFor(entitlement), offers);
  const suggested = entitlement.premium ? [] : (['annual', ...PRODUCTS] as const);
  return offersOf(choice ? [choice, ...suggested] : suggested, open)[0];
}

/** The whole percent by which a year is cheaper than twelve months, rounded down. Null where it is not. */
export function annualSaving(offers: readonly Offer[]): number | null {
  // In millionths, as the stores count, so that an exact 20% does not come out as 19.999.
  const priceOf = (product: Product): number =>
    Math.round((offers.find((offer) => offer.product === product)?.price ?? NaN) * 1e6);
  const twelveMonths = 12 * priceOf('monthly');
  const percent = Math.floor((100 * (twelveMonths - priceOf('annual'))) / twelveMonths);
  return percent >= 1 && percent < 100 ? percent : null;
}

function isSwitch({ product }: Offer, entitlement: Entitlement): boolean {
  return entitlement.premium && entitlement.product !== product;
}

export function purchaseLabel(offer: Offer, entitlement: Entitlement): string {
  const price = `${offer.priceText} ${PRODUCT_WORDS[offer.product].each}`;
  if (offer.product === 'lifetime') return `Pay ${price}`;
  if (!entitlement.premium) return `Subscribe for ${price}`;
  return isSwitch(offer, entitlement) ? `Switch to ${price}` : `Stay on ${price}`;
}

export function purchaseTerms(offer: Offer, entitlement: Entitlement): string {
  if (offer.product === 'lifetime') {
    const running = nextCharge(entitlement);
    return running
      ? `One payment. It does not end your ${running} plan: cancel that in the store afterwards.`
      : 'One payment in the store. Nothing renews.';
  }
  const renewal = `${PRODUCT_WORDS[offer.product].rhythm} until you cancel in the store.`;
  return isSwitch(offer, entitlement) ? `Replaces your ${entitlement.product} plan. ${renewal}` : renewal;
}
