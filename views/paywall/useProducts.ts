import {useCallback, useEffect, useState} from 'react';
import type {Product} from '../../services/billing';
import {useServices} from '../../services/context';

interface ProductsResult {
  /** The yearly product comes first. */
  products: Product[] | 'loading' | 'failed';
  reload(): void;
}

export function useProducts(): ProductsResult {
  const {billing} = useServices();
  const [products, setProducts] =
    useState<ProductsResult['products']>('loading');

  const reload = useCallback(async () => {
    setProducts('loading');
    const storeProducts = await billing.getProducts().catch(() => []);
    const sortedProducts = [...storeProducts].sort(
      (first, second) =>
        Number(second.period === 'year') - Number(first.period === 'year'),
    );
    setProducts(sortedProducts.length > 0 ? sortedProducts : 'failed');
  }, [billing]);

  useEffect(() => {
    reload();
  }, [reload]);

  return {products, reload};
}
