import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

type BuyButtonProps = { isBuying: boolean; onBuy: (productId: string) => void };

/** Shows the store's own price. Without one there is nothing to buy, and it offers Retry. */
export function BuyButton({ isBuying, onBuy }: BuyButtonProps): ReactNode {
  const { billing } = useServices();
  const {
    data: products,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
  });
  const product = products?.at(0);
  if (product) {
    return (
      <PillButton
        label={formatMessage('paywall.buy', { price: product.price })}
        isLoading={isBuying}
        onPress={() => onBuy(product.id)}
      />
    );
  }
  return (
    <View className="gap-2">
      {!isFetching && (
        <Typography accessibilityRole="alert" variant="caption" color="danger" align="center">
          {formatMessage(isError ? 'paywall.failures.unreachable' : 'paywall.failures.notOffered')}
        </Typography>
      )}
      <PillButton
        icon="refresh-cw"
        label={formatMessage(isFetching ? 'paywall.loadingPrice' : 'common.retry')}
        isLoading={isFetching}
        onPress={refetch}
      />
    </View>
  );
}
