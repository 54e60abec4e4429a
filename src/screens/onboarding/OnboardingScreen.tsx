import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useSizeClass } from '../../hooks/useSizeClass';
import { usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { SetupActions } from './SetupActions';
import { isSetupComplete, SetupSteps } from './SetupSteps';
import { TypingExample } from './TypingExample';

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactElement {
  const strings = useStrings();
  const { setup } = usePlan();
  const { isShort } = useSizeClass();
  const actions = (
    <SetupActions
      isComplete={isSetupComplete(setup)}
      nextLabel={strings.setup.next}
      onNext={() => navigation.navigate('TryIt')}
    />
  );
  return (
    <Screen isCentered footer={actions}>
      <View style={styles.brand}>
        <Logo size={44} />
        <SectionLabel>{strings.common.appName}</SectionLabel>
      </View>
      <ScreenHeader title={strings.setup.headline} />
      {!isShort && <TypingExample />}
      <SetupSteps setup={setup} />
      {isShort && <TypingExample />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
