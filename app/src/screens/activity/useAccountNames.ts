import { useRead } from '../../hooks/useRead';

/** Looks up an open account's name, from what Home has cached. */
export function useAccountNames(): (accountId: string) => string | undefined {
  const products = useRead('getHome', {}).data?.products;
  return (accountId) => products?.find(({ id }) => id === accountId)?.name;
}
