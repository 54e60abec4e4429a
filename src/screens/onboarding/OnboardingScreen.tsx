import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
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
  const isShortWindow = useIsShortWindow();
  const actions = (
    <SetupActions
      isComplete={isSetupComplete(setup)}
      nextLabel={strings.setup.next}
      onNext={() => navigation.navigate('TryIt')}
    />
  );
  return (
    <Screen footer={actions}>
      <View style={styles.brand}>
        <Logo size={44} />
        <SectionLabel>{strings.common.appName}</SectionLabel>
      </View>
      <AppText variant="title" role="heading">
        {strings.setup.headline}
      </AppText>
      {!isShortWindow && <TypingExample />}
      <SetupSteps setup={setup} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
