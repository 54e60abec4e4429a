import type { ReactElement } from 'react';

import { BackButton } from '../../components/BackButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSizeClass } from '../../hooks/useSizeClass';
import { usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';
import { SettingsPath } from './SettingsPath';
import { SetupActions } from './SetupActions';
import { isSetupComplete, SetupSteps } from './SetupSteps';

export function SetupScreen({ navigation }: StackScreenProps<'Setup'>): ReactElement {
  const strings = useStrings();
  const { setup } = usePlan();
  const { isShort } = useSizeClass();
  const isComplete = isSetupComplete(setup);
  const actions = (
    <SetupActions
      isComplete={isComplete}
      nextLabel={strings.tryIt.title}
      onNext={() => navigation.navigate('TryIt')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={strings.setup.title} leading={<BackButton />} />}
      footer={actions}
    >
      {isComplete && (
        <Notice tone="success" icon="checkmark-circle" message={strings.setup.complete} />
      )}
      {!isShort && <SettingsPath />}
      <SetupSteps setup={setup} />
      {isShort && <SettingsPath />}
    </Screen>
  );
}
