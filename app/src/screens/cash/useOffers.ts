import { REGIONS } from '@wealth/domain/regions';
import { useUser } from '../../context/user';
import { useRead } from '../../hooks/useRead';

/** Today's rates in the currency of the user's region. */
export function useOffers() {
  const { currency } = REGIONS[useUser().region];
  const read = useRead('listOfferedRates', {});
  const rates = read.data?.items.filter((rate) => rate.currency === currency) ?? [];
  return {
    read,
    currency,
    flexi: rates.find(({ termMonths }) => termMonths === null),
    terms: rates.flatMap(({ termMonths, rateBps }) =>
      termMonths ? [{ termMonths, rateBps }] : [],
    ),
  };
}
