import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

export type ProPrice =
  { status: 'loading' | 'unavailable' } | { status: 'ready'; displayPrice: string };

/** Asks the store for the price of Pro. */
export function useProPrice(): { price: ProPrice; reloadPrice: () => void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<ProPrice>({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getProduct().then(
      ({ displayPrice }) => setPrice({ status: 'ready', displayPrice }),
      () => setPrice({ status: 'unavailable' }),
    );
  }, [billing, isLoading]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
