import {type ReactElement, useState} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {LoadingState} from '../../components/LoadingState';
import {FREE_DOCUMENT_LIMIT} from '../../domain/plans/plan';
import type {Tone} from '../../helpers/theme';
import {useAction} from '../../helpers/useAction';
import {commonMessages} from '../../i18n/commonMessages';
import type {Product} from '../../services/billing';
import {selectCanAddDocument} from '../../store/documents';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {purchaseProduct, restorePurchases} from '../../store/plan';
import type {AppThunk} from '../../store/thunk';
import {formatPrice} from './formatPrice';
import {messages} from './messages';
import {PaywallLayout} from './PaywallLayout';
import {ProductOption} from './ProductOption';
import {useProducts} from './useProducts';

interface Notice {
  tone: Tone;
  message: MessageDescriptor;
}

interface StoreRequest {
  /** Resolves true when it activated a plan. */
  thunk: AppThunk<Promise<boolean>>;
  noPlanMessage: MessageDescriptor;
  failureMessage: MessageDescriptor;
}

interface PurchaseButtonProps {
  product: Product;
  isLoading: boolean;
  onPress(): void;
}

function PurchaseButton({
  product,
  isLoading,
  onPress,
}: PurchaseButtonProps): ReactElement {
  const {formatMessage} = useIntl();
  const {period, price, currency, trialDays} = product;
  const hasTrial = trialDays > 0;
  return (
    <>
      <Button
        label={formatMessage(
          hasTrial ? messages.startTrial : messages.subscribe,
          {days: trialDays},
        )}
        isLoading={isLoading}
        onPress={onPress}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {formatMessage(messages.terms, {
          hasTrial,
          period,
          price: formatPrice(price, currency),
        })}
      </AppText>
    </>
  );
}

export function PlanOffer(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const canAddDocument = useAppSelector(selectCanAddDocument);
  const {products, reload} = useProducts();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [notice, setNotice] = useState<Notice | null>(null);

  const storeRequest = useAction(
    async ({thunk, noPlanMessage, failureMessage}: StoreRequest) => {
      setNotice(null);
      try {
        if (!(await dispatch(thunk))) {
          setNotice({tone: 'primary', message: noPlanMessage});
        }
      } catch {
        setNotice({tone: 'error', message: failureMessage});
      }
    },
    formatMessage(messages.productsFailedTitle),
  );

  const purchase = ({id}: Product): Promise<void> =>
    storeRequest.run({
      thunk: purchaseProduct(id),
      noPlanMessage: messages.cancelled,
      failureMessage: messages.purchaseFailed,
    });
  const restore = (): Promise<void> =>
    storeRequest.run({
      thunk: restorePurchases(),
      noPlanMessage: messages.nothingToRestore,
      failureMessage: messages.restoreFailed,
    });

  const footer = (
    <>
      {notice && (
        <Banner tone={notice.tone} message={formatMessage(notice.message)} />
      )}
      {products === 'failed' && (
        <Button
          label={formatMessage(commonMessages.retry)}
          isLoading={storeRequest.isRunning}
          onPress={reload}
        />
      )}
      {Array.isArray(products) && (
        <PurchaseButton
          product={products[selectedIndex]}
          isLoading={storeRequest.isRunning}
          onPress={() => purchase(products[selectedIndex])}
        />
      )}
    </>
  );
  return (
    <PaywallLayout
      title={formatMessage(messages.title)}
      subtitle={formatMessage(
        canAddDocument ? messages.freeLimit : messages.limitReached,
        {limit: FREE_DOCUMENT_LIMIT},
      )}
      onRestore={restore}
      footer={footer}>
      {products === 'loading' && (
        <LoadingState message={formatMessage(messages.loadingProducts)} />
      )}
      {products === 'failed' && (
        <Banner
          tone="error"
          title={formatMessage(messages.productsFailedTitle)}
          message={formatMessage(messages.productsFailedMessage)}
        />
      )}
      {Array.isArray(products) && (
        <View
          role="radiogroup"
          aria-label={formatMessage(messages.plans)}
          style={styles.options}>
          {products.map((product, index) => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({options: {gap: 12}});
