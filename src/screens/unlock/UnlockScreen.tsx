import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSizeClass } from '../../hooks/useSizeClass';
import { usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import { returnToTabs, type StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { PurchaseControls } from './PurchaseControls';

function Benefits(): ReactElement {
  const { noLimit, allDevices, payOnce } = useStrings().unlock.benefits;
  return (
    <Card style={styles.benefits}>
      <ListRow icon="infinite" {...noLimit} style={styles.benefit} />
      <ListRow icon="tablet-portrait-outline" {...allDevices} style={styles.benefit} />
      <ListRow icon="heart-outline" {...payOnce} style={styles.benefit} />
    </Card>
  );
}

export function UnlockScreen({ navigation }: StackScreenProps<'Unlock'>): ReactElement {
  const strings = useStrings();
  const { isShort } = useSizeClass();
  const isUnlocked = usePlan().plan.kind === 'unlocked';
  const [wasUnlockedOnOpen] = useState(isUnlocked);
  const isAlreadyUnlocked = isUnlocked && wasUnlockedOnOpen;
  const isNewlyUnlocked = isUnlocked && !wasUnlockedOnOpen;

  useEffect(() => {
    if (isNewlyUnlocked) {
      returnToTabs(navigation, { screen: 'Home', params: { isNewlyUnlocked } });
    }
  }, [isNewlyUnlocked, navigation]);

  return (
    <Screen isCentered>
      <View style={styles.toolbar}>
        <Logo size={isShort ? 44 : 60} />
        <IconButton icon="close" label={strings.common.close} onPress={navigation.goBack} />
      </View>
      <ScreenHeader
        overline={isAlreadyUnlocked ? strings.home.planLabel : strings.unlock.title}
        title={isAlreadyUnlocked ? strings.unlock.unlockedHeadline : strings.unlock.headline}
      />
      {!isShort && <Benefits />}
      {isAlreadyUnlocked ? (
        <Card>
          <Notice tone="success" icon="checkmark-circle" message={strings.unlock.alreadyUnlocked} />
          <Button label={strings.common.done} onPress={navigation.goBack} />
        </Card>
      ) : (
        <PurchaseControls />
      )}
      {isShort && <Benefits />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  benefits: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  benefit: { minHeight: 0, paddingVertical: SPACING.sm },
});
