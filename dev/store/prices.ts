import type { Offer } from '@/services/billing';
import type { Product } from '@/types/entitlement';

type Storefront = { language: string; currency: string } & Record<Product, number>;

const PRODUCTS = ['monthly', 'annual', 'lifetime'] as const;

const US: Storefront = { language: 'en-US', currency: 'USD', monthly: 1.99, annual: 11.99, lifetime: 29.99 };

const STOREFRONTS: Record<string, Storefront> = {
  GB: { language: 'en-GB', currency: 'GBP', monthly: 1.79, annual: 10.99, lifetime: 26.99 },
  DE: { language: 'de-DE', currency: 'EUR', monthly: 2.29, annual: 13.99, lifetime: 34.99 },
  FR: { language: 'fr-FR', currency: 'EUR', monthly: 2.29, annual: 13.99, lifetime: 34.99 },
  JP: { language: 'ja-JP', currency: 'JPY', monthly: 300, annual: 2000, lifetime: 4800 },
  ID: { language: 'id-ID', currency: 'IDR', monthly: 29000, annual: 179000, lifetime: 449000 },
};

/** Sample prices. A region without a storefront of its own pays in US dollars. */
export function offersIn(region: string | null): Offer[] {
  const storefront = STOREFRONTS[region?.slice(0, 2) ?? ''] ?? US;
  const money = new Intl.NumberFormat(storefront.language, {
    style: 'currency',
    currency: storefront.currency,
  });
  return PRODUCTS.map((product) => ({
    product,
    price: storefront[product],
    priceText: money.format(storefront[product]),
  }));
}
