import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { usePurchase } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/metrics';

export function PricePanel(): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().unlock;
  const { price, loadPrice } = usePurchase();
  return (
    <Panel style={styles.panel}>
      <View style={styles.text}>
        <AppText variant="label">{strings.priceLabel}</AppText>
        {price.kind !== 'ready' && (
          <AppText variant="caption" color="textSecondary">
            {price.kind === 'loading' ? strings.loadingPrice : strings.priceUnavailable}
          </AppText>
        )}
      </View>
      {price.kind === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
      {price.kind === 'ready' && <AppText variant="price">{price.displayPrice}</AppText>}
      {price.kind === 'unavailable' && (
        <IconButton icon="refresh" label={strings.reloadPrice} onPress={loadPrice} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 66, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
